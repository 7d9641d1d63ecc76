import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { breakEven, stealsFrom } from '../../baseball/expectancy/break-even';
import type { Expectancy } from '../../baseball/expectancy/types';
import type { Advice, Matchup } from '../../baseball/tactics/types';
import type { Situation, Tactic } from '../../baseball/vocabulary';
import { AdviceContext } from './advice-context';
import { ColumnTitles } from './ColumnTitles';
import { ReferenceValues } from './ReferenceValues';
import { TacticList, type TacticListProps } from './TacticList';
import { getVerdict } from './verdict';
import { VerdictBanner } from './VerdictBanner';
import { WhySheet } from './why/WhySheet';

const styles = StyleSheet.create({ list: { flexGrow: 8 } });

function getTrailingBreakEven(advice: Advice, situation: Situation, expectancy: Expectancy) {
  const steal = stealsFrom(situation.bases).find(
    (candidate) => candidate !== 'double' && candidate !== advice.breakEven?.steal,
  );
  return steal ? { steal, chance: breakEven(expectancy, situation, steal, advice.basis) } : null;
}

interface AdvicePanelProps extends Omit<TacticListProps, 'onExplain'> {
  matchup: Matchup;
  expectancy: Expectancy;
  scoringLevel: string;
  /** A button beside the verdict. */
  action?: ReactNode;
}

/** Compares the 13 tactics. The live game and the what-if board both use it. */
export function AdvicePanel({
  matchup,
  expectancy,
  scoringLevel,
  action,
  ...listProps
}: AdvicePanelProps) {
  const { advice, nameOf, isLarge } = listProps;
  const [explainedTactic, setExplainedTactic] = useState<Tactic | null>(null);
  const trailingBreakEven = getTrailingBreakEven(advice, matchup.situation, expectancy);
  return (
    <AdviceContext value={{ ...advice, trailingBreakEven }}>
      <VerdictBanner {...getVerdict(advice, matchup, nameOf)} action={action} isLarge={isLarge} />
      <ReferenceValues basis={advice.basis} isLarge={isLarge} />
      <ColumnTitles scoringLevel={scoringLevel} basis={advice.basis} />
      <View role="group" aria-label="Tactics" style={styles.list}>
        <TacticList {...listProps} onExplain={setExplainedTactic} />
      </View>
      {explainedTactic && (
        <WhySheet
          advice={advice.tactics[explainedTactic]}
          matchup={matchup}
          expectancy={expectancy}
          scoringLevel={scoringLevel}
          nameOf={nameOf}
          onClose={() => setExplainedTactic(null)}
        />
      )}
    </AdviceContext>
  );
}
