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
import type { PlayerId } from '../../../baseball/vocabulary';
import { useNameOf } from '../../../state/players';
import { Box, Row } from '../../../ui/Box';
import { Segmented } from '../../../ui/Segmented';
import { Text } from '../../../ui/Text';
import { Tick } from './Tick';

const NAME_WIDTH = 140;
const BASES_WIDTH = 330;

interface RunnerCardProps {
  row: DraftRow;
  /** Those to whom his run can be charged. */
  pitchers: PlayerId[];
  onEdit: (action: DraftAction) => void;
}

function Reasons({ row, onEdit }: Omit<RunnerCardProps, 'pitchers'>) {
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

/** The rules' verdict on his run, which the scorer can overrule. */
function Rulings({ row: { runner, run }, pitchers, onEdit }: RunnerCardProps) {
  const nameOf = useNameOf();
  if (!run) return null;
  return (
    <Row flexWrap="wrap" gap="xs">
      <Text variant="label" paddingRight="xs">
        His run
      </Text>
      <Tick
        label="RBI"
        isOn={run.rbi}
        onPress={() => onEdit({ type: 'rbi', runner, rbi: !run.rbi })}
      />
      <Tick
        label="Earned"
        isOn={run.earned}
        onPress={() => onEdit({ type: 'earned', runner, earned: !run.earned })}
      />
      {pitchers.length > 1 &&
        pitchers.map((pitcher) => (
          <Tick
            key={pitcher}
            role="radio"
            label={`Charged to ${nameOf(pitcher)}`}
            isOn={pitcher === run.pitcher}
            onPress={() => onEdit({ type: 'chargedTo', runner, pitcher })}
          />
        ))}
    </Row>
  );
}

/** Everything about one runner's part in the play, each choice a single tap. */
export function RunnerCard({ row, pitchers, onEdit }: RunnerCardProps) {
  const { runner, name, from, to, destinations } = row;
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
        <Box flexGrow={1} flexShrink={1} flexBasis={NAME_WIDTH}>
          <Text variant="label">{origin}</Text>
          <Text variant="heading" numberOfLines={1}>
            {name}
          </Text>
        </Box>
        <Box width={BASES_WIDTH} maxWidth="100%">
          <Segmented
            label={`Where ${name} ended`}
            options={destinations.map((value) => ({ value, label: DESTINATION_LABELS[value] }))}
            value={to}
            onChange={(place) => onEdit({ type: 'send', runner, to: place })}
          />
        </Box>
      </Row>
      <Reasons row={row} onEdit={onEdit} />
      <Rulings row={row} pitchers={pitchers} onEdit={onEdit} />
    </Box>
  );
}
