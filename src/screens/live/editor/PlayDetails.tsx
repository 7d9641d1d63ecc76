import type { DraftAction } from '../../../baseball/scoring/editor/draft';
import type { DraftView } from '../../../baseball/scoring/editor/view';
import { MOST_ERRORS_ON_A_PLAY } from '../../../baseball/scoring/events';
import { isAward, isBatterResult } from '../../../baseball/scoring/results';
import { FIELD_POSITIONS } from '../../../baseball/vocabulary';
import { Box, Row } from '../../../ui/Box';
import { Field } from '../../../ui/Field';
import { numberOptions, Segmented } from '../../../ui/Segmented';
import { Tick } from './Tick';

const ERRORS = numberOptions([...Array(MOST_ERRORS_ON_A_PLAY + 1).keys()]);
const FIELDERS = FIELD_POSITIONS.map((value) => ({ value, label: value }));

interface PlayDetailsProps {
  view: DraftView;
  onEdit: (action: DraftAction) => void;
}

/** What belongs to the play as a whole. None of it is required. */
export function PlayDetails({ view, onEdit }: PlayDetailsProps) {
  const { result, errors, fielder, bunt, pitch } = view;
  return (
    <Box gap="s">
      <Field label="Errors">
        <Segmented
          label="Errors"
          options={ERRORS}
          value={errors}
          onChange={(count) => onEdit({ type: 'errors', errors: count })}
        />
      </Field>
      <Field label="Fielder (optional)">
        <Segmented
          label="Fielder"
          options={FIELDERS}
          value={fielder}
          onChange={(to) => onEdit({ type: 'fielder', fielder: to === fielder ? null : to })}
        />
      </Field>
      <Row gap="xs" flexWrap="wrap">
        {isBatterResult(result) && !isAward(result) && (
          <Tick label="Bunt" isOn={bunt} onPress={() => onEdit({ type: 'toggle', flag: 'bunt' })} />
        )}
        {pitch !== null && (
          <Tick
            label="Counts a pitch"
            isOn={pitch}
            onPress={() => onEdit({ type: 'toggle', flag: 'noPitch' })}
          />
        )}
      </Row>
    </Box>
  );
}
