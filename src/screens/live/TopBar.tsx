import { canUndo } from '../../baseball/scoring/game';
import { undoLabel } from '../../baseball/scoring/words/undo-label';
import { useDevice } from '../../device/context';
import { useGameCommands, useGameId, useGameSelector } from '../../state/game';
import { Row } from '../../ui/Box';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import type { IconName } from '../../ui/icons';
import { Tappable, type TappableProps } from '../../ui/Tappable';
import { useStack } from '../navigation/routes';
import { FittedText } from './FittedText';
import { GameText } from './GameText';
import { TOP_BAR_HEIGHT, useSizes } from './live-layout';
import { useOpenSheet } from './live-sheet';

const PLATE_PROPS = {
  flexDirection: 'row',
  alignItems: 'center',
  borderRadius: 'm',
  borderWidth: 1,
  borderColor: 'boardLine',
  backgroundColor: 'boardRaised',
} as const;

/** Its word where there is room, and otherwise its icon. */
function BarButton({ icon, ...props }: TappableProps & { icon: IconName }) {
  const { isCompact } = useSizes();
  return (
    <Tappable {...PLATE_PROPS} paddingHorizontal={isCompact ? 'none' : 'm'} {...props}>
      {isCompact ? (
        <Icon name={icon} color="onBoard" />
      ) : (
        <FittedText variant="strong" color="onBoard">
          {props.label}
        </FittedText>
      )}
    </Tappable>
  );
}

/** Not a `Button`, which ignores taps while it is busy: three quick taps undo three things. */
function UndoButton() {
  const device = useDevice();
  const { undo } = useGameCommands();
  const sizes = useSizes();
  const isEnabled = useGameSelector(canUndo);

  async function undoAndSay() {
    if ((await undo()).ok) device.toast({ kind: 'done', title: 'Undone' });
  }

  return (
    <Tappable
      {...PLATE_PROPS}
      label={null}
      disabled={!isEnabled}
      onPress={() => void undoAndSay()}
      flex={1}
      justifyContent="flex-start"
      gap="s"
      paddingHorizontal="s"
    >
      <Icon name="undo" color="accent" />
      <FittedText variant={sizes.undo} color="onBoard" numberOfLines={2} lineHeight={18} flex={1}>
        <GameText format={(game) => undoLabel(game) ?? 'Undo'} />
      </FittedText>
    </Tappable>
  );
}

export function TopBar() {
  const stack = useStack();
  const gameId = useGameId();
  const openSheet = useOpenSheet();
  const { isCompact, gap } = useSizes();
  const isLive = useGameSelector(({ state }) => state.status === 'live');

  return (
    <Row height={TOP_BAR_HEIGHT} gap={gap}>
      <IconButton label="Back" icon="back" kind="boardQuiet" onPress={() => stack.goBack()} />
      <UndoButton />
      <BarButton label="Plays" icon="list" onPress={() => stack.navigate('Plays', { gameId })} />
      <BarButton
        label="Substitution"
        icon="swap"
        disabled={!isLive}
        onPress={() => openSheet({ name: 'substitution' })}
      />
      {!isCompact && (
        <BarButton
          label="End game"
          icon="flag"
          disabled={!isLive}
          onPress={() => openSheet({ name: 'end' })}
        />
      )}
      <IconButton
        label="Game menu"
        icon="more"
        kind="board"
        onPress={() => openSheet({ name: 'menu' })}
      />
    </Row>
  );
}
