import type { ReactNode } from 'react';
import type { Expectancy } from '../../../baseball/expectancy/types';
import type { NameOf } from '../../../baseball/scoring/state';
import { explain } from '../../../baseball/tactics/explain';
import { TACTIC_NAMES } from '../../../baseball/tactics/names';
import type { Explanation, Matchup, TacticAdvice } from '../../../baseball/tactics/types';
import { Badge } from '../../../ui/Badge';
import { Box, Row } from '../../../ui/Box';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { baseOutCountName } from '../situation-names';
import { Chances } from './Chances';
import { Outcomes } from './Outcomes';
import { comparison, EVIDENCE_NAMES, recordSentence, VALUE_MEANINGS } from './sentences';

function Part({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Box gap="s">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </Box>
  );
}

function Reasons({ explanation, name }: { explanation: Explanation; name: string }) {
  const { description, basis, evidence, evidenceNote } = explanation;
  return (
    <>
      <Box gap="xs">
        <Text variant="strong">{comparison(explanation)}</Text>
        <Text color="muted">{description}</Text>
      </Box>
      <Chances explanation={explanation} />
      <Part title="What can happen">
        <Text variant="small">{VALUE_MEANINGS[basis]}</Text>
        <Outcomes explanation={explanation} />
      </Part>
      <Part title="Where the chance comes from">
        <Text>{recordSentence(explanation, name)}</Text>
        <Row>
          <Badge
            text={EVIDENCE_NAMES[evidence]}
            tone={evidence === 'assumed' ? 'warning' : 'good'}
          />
        </Row>
        <Text variant="small">{evidenceNote}</Text>
      </Part>
    </>
  );
}

interface WhySheetProps {
  advice: TacticAdvice;
  matchup: Matchup;
  expectancy: Expectancy;
  nameOf: NameOf;
  onClose: () => void;
}

export function WhySheet({ advice, matchup, expectancy, nameOf, onClose }: WhySheetProps) {
  const explanation = explain(matchup, expectancy, advice.tactic);
  return (
    <Sheet
      title={TACTIC_NAMES[advice.tactic]}
      subtitle={baseOutCountName(matchup.situation)}
      onClose={onClose}
    >
      {explanation && <Reasons explanation={explanation} name={nameOf(explanation.playerId)} />}
      {advice.isAvailable ? (
        <Notice
          text={`Its ${advice.share}% share is not its chance of working. The calls divide 100% among them, and the more a call is worth, the more it gets.`}
        />
      ) : (
        <Notice text={`It cannot be called now. ${advice.reason}.`} />
      )}
    </Sheet>
  );
}
