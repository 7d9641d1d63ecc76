import { PLATE } from '../../../baseball/bases/bases';
import { baseName } from '../../../baseball/bases/names';
import type { DraftAction } from '../../../baseball/scoring/editor/draft';
import {
  CAUSE_LABELS,
  DESTINATION_LABELS,
  MISPLAY_LABELS,
} from '../../../baseball/scoring/editor/labels';
import type { DraftRow } from '../../../baseball/scoring/editor/view';
import { MISPLAYS } from '../../../baseball/scoring/results';
import { Box, Row } from '../../../ui/Box';
import { useLayout } from '../../../ui/layout';
import { Segmented } from '../../../ui/Segmented';
import { Text } from '../../../ui/Text';
import { WrapItem } from '../../../ui/WrapItem';
import { Tick } from './Tick';

const NAME_WIDTH = 140;
/** Each base keeps its column from one runner to the next. */
const BASE_WIDTH = 66;

interface RunnerCardProps {
  row: DraftRow;
  onEdit: (action: DraftAction) => void;
}

function Reasons({ row, onEdit }: RunnerCardProps) {
  const { runner } = row;
  return (
    <Row flexWrap="wrap" gap="xs">
      {row.causes.map((cause) => (
        <Tick
          key={cause}
          role="radio"
          label={CAUSE_LABELS[cause]}
          isOn={cause === row.cause && (row.from === PLATE || row.to !== row.from)}
          onPress={() => onEdit({ type: 'cause', runner, cause })}
        />
      ))}
      {MISPLAYS.map((misplay) => (
        <Tick
          key={misplay}
          label={MISPLAY_LABELS[misplay]}
          isOn={misplay === row.misplay}
          onPress={() =>
            onEdit({ type: 'misplay', runner, misplay: misplay === row.misplay ? null : misplay })
          }
        />
      ))}
    </Row>
  );
}

/** Where one runner ended and why, each choice a single tap. */
export function RunnerCard({ row, onEdit }: RunnerCardProps) {
  const { runner, name, from, to, destinations } = row;
  const { fontScale } = useLayout();
  const origin = from === PLATE ? 'Batter' : `Runner from ${baseName(from)}`;
  return (
    <Box
      role="group"
      aria-label={origin}
      gap="xs"
      paddingTop="s"
      borderTopWidth={1}
      borderColor="line"
    >
      <Row flexWrap="wrap" gap="xs">
        <WrapItem basis={NAME_WIDTH}>
          <Text variant="label">{origin}</Text>
          <Text variant="heading" numberOfLines={1}>
            {name}
          </Text>
        </WrapItem>
        <Box width={BASE_WIDTH * fontScale * destinations.length} maxWidth="100%">
          <Segmented
            label={`Where ${name} ended`}
            options={destinations.map((value) => ({ value, label: DESTINATION_LABELS[value] }))}
            value={to}
            onChange={(place) => onEdit({ type: 'send', runner, to: place })}
          />
        </Box>
      </Row>
      <Reasons row={row} onEdit={onEdit} />
    </Box>
  );
}
