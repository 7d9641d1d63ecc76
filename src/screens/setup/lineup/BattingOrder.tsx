import { resize, sizeRange, withoutBlanks } from '../../../baseball/pregame/lineup-card';
import { Box } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { Stepper } from '../../../ui/Stepper';
import { Bench } from './Bench';
import { NonBattingFielderSelect } from './NonBattingFielderSelect';
import { SlotRow } from './SlotRow';
import type { CardEditor } from './use-card-editor';

export function BattingOrder({ editor, blankText }: { editor: CardEditor; blankText: string }) {
  const { card, rules, edit } = editor;
  const { min, max } = sizeRange(rules);

  return (
    <>
      <Bench editor={editor} />
      <Box borderBottomWidth={1} borderColor="line">
        {card.slots.map((slot, index) => (
          <SlotRow key={index} editor={editor} slot={slot} index={index} blankText={blankText} />
        ))}
      </Box>
      <NonBattingFielderSelect editor={editor} />
      {min < max && (
        <Stepper
          label="Batters"
          value={card.slots.length}
          min={min}
          max={max}
          onChange={(size) => edit((now) => resize(now, size))}
        />
      )}
      <Button
        label="Clear the order"
        kind="quiet"
        alignSelf="flex-start"
        paddingHorizontal="none"
        disabled={withoutBlanks(card).slots.length === 0}
        onPress={() => edit((now) => resize({ ...now, slots: [] }, now.slots.length))}
      />
    </>
  );
}
