import { useState } from 'react';
import type { DraftAction } from '../../../baseball/scoring/editor/draft';
import { PAD_NAMES } from '../../../baseball/scoring/pads';
import { baseOutRefusal } from '../../../baseball/scoring/propose/pad-refusal';
import { RESULTS, type Result } from '../../../baseball/scoring/results';
import type { Situation } from '../../../baseball/vocabulary';
import { Row } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { PadPicker } from '../pads/PadPicker';

interface ResultButtonProps {
  result: Result;
  /** Before the play. */
  situation: Situation;
  onEdit: (action: DraftAction) => void;
}

export function ResultButton({ result, situation, onEdit }: ResultButtonProps) {
  const [isPicking, setPicking] = useState(false);
  return (
    <Row flexWrap="wrap">
      <Text variant="title" flexGrow={1} maxWidth="100%">
        {PAD_NAMES[result]}
      </Text>
      <Button label="Change result" onPress={() => setPicking(true)} />
      {isPicking && (
        <PadPicker
          title="Change the result"
          pads={RESULTS}
          refusal={(pad) => baseOutRefusal(situation, pad)}
          onPick={(picked) => onEdit({ type: 'result', result: picked })}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}
