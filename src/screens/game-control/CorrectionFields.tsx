import {
  getPitchCount,
  isBatterOnBase,
  setDraftRunners,
  type CorrectionDraft,
} from '../../baseball/corrections/correction-draft';
import { ordinal } from '../../baseball/format';
import { fullName } from '../../baseball/player-names';
import { MOST_PITCHES, MOST_RUNS } from '../../baseball/scoring/events';
import { BASES, SIDES } from '../../baseball/vocabulary';
import { useNameOf } from '../../state/players';
import { Box, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { numberOptions, Segmented } from '../../ui/Segmented';
import { Select } from '../../ui/Select';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { useTeamName } from '../live/team-names';
import { useEditedGame } from '../lineup/edited-game';
import { RunnerSelect } from './RunnerSelect';

const COUNT_FIELDS = [
  { field: 'balls', label: 'Balls', options: numberOptions<number>([0, 1, 2, 3]) },
  { field: 'strikes', label: 'Strikes', options: numberOptions<number>([0, 1, 2]) },
  { field: 'outs', label: 'Outs', options: numberOptions<number>([0, 1, 2]) },
] as const;

const PITCH_COUNT_STEP = 10;
const SCORE_LABELS = { us: 'Our score', them: 'Their score' };

interface FieldsProps {
  draft: CorrectionDraft;
  onChange: (draft: CorrectionDraft) => void;
}

export function CountFields({ draft, onChange }: FieldsProps) {
  return COUNT_FIELDS.map(({ field, label, options }) => (
    <Row key={field}>
      <Text variant="strong" flex={1}>
        {label}
      </Text>
      <Box flex={2}>
        <Segmented
          label={label}
          options={options}
          value={draft[field]}
          onChange={(value) => onChange({ ...draft, [field]: value })}
        />
      </Box>
    </Row>
  ));
}

export function TotalFields({ draft, onChange }: FieldsProps) {
  const game = useEditedGame();
  const getName = useNameOf();
  const teamNames = { us: useTeamName('us'), them: useTeamName('them') };
  const pitchCount = draft.pitches ?? getPitchCount(game, draft);
  const setPitchCount = (pitches: number) => onChange({ ...draft, pitches });
  return (
    <Box gap="s" marginTop="xs" paddingTop="m" borderTopWidth={1} borderColor="line">
      {SIDES.map((side) => {
        const hasBatted = game.state.halves.some((half) => half.side === side);
        return (
          <Stepper
            key={side}
            label={SCORE_LABELS[side]}
            hint={hasBatted ? teamNames[side] : 'Has not batted yet'}
            value={draft.score[side]}
            min={0}
            max={hasBatted ? MOST_RUNS : 0}
            onChange={(runs) => onChange({ ...draft, score: { ...draft.score, [side]: runs } })}
          />
        );
      })}
      <Stepper
        label="Pitch count"
        hint={getName(game.state.pitcher)}
        value={pitchCount}
        min={0}
        max={MOST_PITCHES}
        onChange={setPitchCount}
      />
      <Row justifyContent="flex-end">
        <Button
          label={`${PITCH_COUNT_STEP} fewer pitches`}
          text={`−${PITCH_COUNT_STEP}`}
          minWidth={68}
          disabled={pitchCount < PITCH_COUNT_STEP}
          onPress={() => setPitchCount(pitchCount - PITCH_COUNT_STEP)}
        />
        <Button
          label={`${PITCH_COUNT_STEP} more pitches`}
          text={`+${PITCH_COUNT_STEP}`}
          minWidth={68}
          disabled={pitchCount + PITCH_COUNT_STEP > MOST_PITCHES}
          onPress={() => setPitchCount(pitchCount + PITCH_COUNT_STEP)}
        />
      </Row>
    </Box>
  );
}

export function PlayerFields({ draft, onChange }: FieldsProps) {
  const { state } = useEditedGame();
  const getName = useNameOf(fullName);
  const batterChoices = state.teams[state.battingSide].lineup.map(({ player }, slot) => ({
    value: slot,
    label: player ? getName(player) : 'Empty slot',
    detail: `Batting ${ordinal(slot + 1)}`,
  }));
  return (
    <>
      {BASES.map((base) => (
        <RunnerSelect
          key={base}
          base={base}
          runners={draft.runners}
          onChange={(runners) => onChange(setDraftRunners(state, draft, runners))}
        />
      ))}
      <Select
        label="Batter"
        hint="Batting out of order? Choose who is at the plate. The order continues from there."
        error={
          isBatterOnBase(state, draft)
            ? 'This player is on base. Choose who is batting.'
            : undefined
        }
        choices={batterChoices}
        value={draft.slot}
        onChange={(slot) => onChange({ ...draft, slot })}
      />
    </>
  );
}
