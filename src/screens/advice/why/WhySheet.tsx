import type { ReactNode } from 'react';
import type { Expectancy } from '../../../baseball/expectancy/types';
import type { NameOf } from '../../../baseball/scoring/state';
import { explain } from '../../../baseball/tactics/explain';
import { TACTIC_NAMES } from '../../../baseball/tactics/names';
import type { Explanation, Matchup, TacticAdvice } from '../../../baseball/tactics/types';
import { Badge } from '../../../ui/Badge';
import { Box, Row } from '../../../ui/Box';
import { Column, Columns } from '../../../ui/Columns';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { baseOutCountName } from '../situation-names';
import { describeCalledPlayer } from '../verdict';
import { Chances } from './Chances';
import { MatchupFacts } from './MatchupFacts';
import { Outcomes } from './Outcomes';
import { describeMargin, describeRecord, EVIDENCE_NAMES, VALUE_MEANINGS } from './sentences';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Box gap="s">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </Box>
  );
}

function ChanceSource({ explanation, name }: { explanation: Explanation; name: string }) {
  const { evidence, evidenceNote } = explanation;
  return (
    <Section title="Where the chance comes from">
      <Text>{describeRecord(explanation, name)}</Text>
      <Row>
        <Badge text={EVIDENCE_NAMES[evidence]} tone={evidence === 'assumed' ? 'warning' : 'good'} />
      </Row>
      <Text variant="small">{evidenceNote}</Text>
    </Section>
  );
}

interface WhySheetProps {
  advice: TacticAdvice;
  matchup: Matchup;
  expectancy: Expectancy;
  scoringLevel: string;
  nameOf: NameOf;
  onClose: () => void;
}

export function WhySheet({
  advice,
  matchup,
  expectancy,
  scoringLevel,
  nameOf,
  onClose,
}: WhySheetProps) {
  const explanation = explain(matchup, expectancy, advice.tactic);
  const subtitle = [
    describeCalledPlayer(advice, matchup, nameOf),
    baseOutCountName(matchup.situation),
  ]
    .filter(Boolean)
    .join(' · ');
  const sheetProps = { title: TACTIC_NAMES[advice.tactic], subtitle, onClose };

  if (!explanation) {
    return (
      <Sheet size="small" {...sheetProps}>
        {!advice.isAvailable && <Notice text={`It cannot be called now. ${advice.reason}.`} />}
      </Sheet>
    );
  }

  const pinchHitter = matchup.bench.find(({ id }) => id === explanation.playerId);
  return (
    <Sheet size="large" {...sheetProps}>
      <Columns>
        <Column>
          <Box gap="xs">
            <Text variant="strong">{describeMargin(explanation)}</Text>
            <Text color="muted">{explanation.description}</Text>
          </Box>
          <Chances explanation={explanation} />
          <ChanceSource explanation={explanation} name={nameOf(explanation.playerId)} />
          <Notice
            text={`Its ${advice.share}% share is not its chance of working. The calls divide 100% among them, and the more a call is worth, the more it gets.`}
          />
        </Column>
        <Column>
          <Section title="What can happen">
            <Text variant="small">{VALUE_MEANINGS[explanation.basis]}</Text>
            <Outcomes explanation={explanation} />
          </Section>
          <Section title="What the advice knows">
            <MatchupFacts
              matchup={{ ...matchup, batter: pinchHitter ?? matchup.batter }}
              scoringLevel={scoringLevel}
              nameOf={nameOf}
            />
          </Section>
        </Column>
      </Columns>
    </Sheet>
  );
}
