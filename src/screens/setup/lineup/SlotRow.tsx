import { useState } from 'react';
import { ordinal } from '../../../baseball/format';
import { fullName } from '../../../baseball/player-names';
import { setBatter, setPosition, slotOf } from '../../../baseball/pregame/lineup-card';
import type { Slot } from '../../../baseball/scoring/state';
import { Row } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { ChoiceSheet } from '../../../ui/ChoiceSheet';
import { PositionSheet } from '../../../ui/PositionSheet';
import { Tappable } from '../../../ui/Tappable';
import { Figures, Text } from '../../../ui/Text';
import { WrapItem } from '../../../ui/WrapItem';
import type { CardEditor } from './use-card-editor';

interface SlotRowProps {
  editor: CardEditor;
  slot: Slot;
  index: number;
  blankText: string;
}

export function SlotRow({ editor, slot, index, blankText }: SlotRowProps) {
  const { card, rules, roster, edit } = editor;
  const [choosing, setChoosing] = useState<'batter' | 'position' | null>(null);
  const close = () => setChoosing(null);
  const place = `Batting ${ordinal(index + 1)}`;
  const batter = roster.find(({ id }) => id === slot.player);
  const name = batter ? fullName(batter) : blankText;

  return (
    <Row paddingVertical="xxs" borderTopWidth={1} borderColor="line">
      <Tappable
        label={`${place}: ${name}`}
        onPress={() => setChoosing('batter')}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="s"
      >
        <Figures variant="heading" color="primaryInk" minWidth={24}>
          {index + 1}
        </Figures>
        <Row flex={1} flexWrap="wrap" rowGap="none">
          <WrapItem basis={150}>
            <Text variant={batter ? 'strong' : 'body'} color={batter ? 'ink' : 'muted'}>
              {name}
            </Text>
          </WrapItem>
          {!!batter?.bats && <Text variant="small">Bats {batter.bats}</Text>}
        </Row>
      </Tappable>
      <Button
        label={`Position of batter ${index + 1}: ${slot.position ?? 'none'}`}
        text={slot.position ?? 'Pos.'}
        minWidth={60}
        paddingHorizontal="s"
        backgroundColor={slot.position ? 'sunken' : 'surface'}
        borderStyle={slot.position ? 'solid' : 'dashed'}
        onPress={() => setChoosing('position')}
      />
      {choosing === 'batter' && (
        <ChoiceSheet
          title={place}
          subtitle="A player already in the order trades places."
          choices={[
            { value: null, label: 'Leave it blank' },
            ...roster.map((player) => {
              const order = slotOf(card, player.id) + 1;
              const detail = order > 0 ? `Batting ${ordinal(order)}` : 'Not in the order';
              return { value: player.id, label: fullName(player), detail };
            }),
          ]}
          value={slot.player}
          onChoose={(player) => edit((now) => setBatter(now, index, player))}
          onClose={close}
        />
      )}
      {choosing === 'position' && (
        <PositionSheet
          title={batter ? name : place}
          value={slot.position}
          taken={card.slots.map(({ position }) => position)}
          hasDesignatedHitter={rules.designatedHitter !== 'none'}
          onChoose={(position) => edit((now) => setPosition(now, index, position))}
          onClose={close}
        />
      )}
    </Row>
  );
}
