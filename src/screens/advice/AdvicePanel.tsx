import { memo, useState } from 'react';
import type { Expectancy } from '../../baseball/expectancy/types';
import type { Advice, Matchup } from '../../baseball/tactics/types';
import type { Tactic } from '../../baseball/vocabulary';
import { Box } from '../../ui/Box';
import { AdviceContext } from './advice-context';
import { AdviceHeader, type AdviceHeaderProps } from './AdviceHeader';
import { TacticList, type TacticListProps } from './TacticList';
import { WhySheet } from './why/WhySheet';

type FrameProps = AdviceHeaderProps & TacticListProps;

const Frame = memo(function Frame({ scoringLevel, action, ...list }: FrameProps) {
  return (
    <>
      <AdviceHeader scoringLevel={scoringLevel} action={action} isLarge={list.isLarge} />
      <Box role="group" aria-label="Tactics" flexGrow={5}>
        <TacticList {...list} />
      </Box>
    </>
  );
});

interface AdvicePanelProps extends Omit<FrameProps, 'onExplain'> {
  matchup: Matchup;
  expectancy: Expectancy;
  advice: Advice;
}

/** The thirteen tactics compared, for a live game and for the what-if board alike. */
export function AdvicePanel({ matchup, expectancy, advice, ...frame }: AdvicePanelProps) {
  const [explained, setExplained] = useState<Tactic | null>(null);
  return (
    <AdviceContext value={advice}>
      <Frame {...frame} onExplain={setExplained} />
      {explained && (
        <WhySheet
          advice={advice.tactics[explained]}
          matchup={matchup}
          expectancy={expectancy}
          nameOf={frame.nameOf}
          onClose={() => setExplained(null)}
        />
      )}
    </AdviceContext>
  );
}
