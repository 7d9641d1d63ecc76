import type { DraftAction } from '../../../baseball/scoring/editor/draft';
import type { DraftRow } from '../../../baseball/scoring/editor/view';
import type { PlayerId } from '../../../baseball/vocabulary';
import { useNameOf } from '../../../state/players';
import { Row } from '../../../ui/Box';
import { Text } from '../../../ui/Text';
import { Tick } from './Tick';

interface RunRulingsProps {
  row: DraftRow;
  /** Those to whom the run can be charged. */
  pitchers: PlayerId[];
  onEdit: (action: DraftAction) => void;
}

/** The rules' verdict on a runner's run, if he scored one. The scorer can overrule each part. */
export function RunRulings({ row: { runner, name, run }, pitchers, onEdit }: RunRulingsProps) {
  const nameOf = useNameOf();
  if (!run) return null;
  return (
    <Row
      role="group"
      aria-label={`Run by ${name}`}
      flexWrap="wrap"
      gap="xs"
      padding="xs"
      borderRadius="m"
      backgroundColor="accentSoft"
    >
      <Text variant="strong" flexGrow={1} maxWidth="100%" paddingLeft="s">
        Run by {name}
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
