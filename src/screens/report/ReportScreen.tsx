import { useState } from 'react';
import { longDay } from '../../baseball/day';
import { isPlaceholder } from '../../baseball/scoring/placeholders';
import type { PlayerId } from '../../baseball/vocabulary';
import { useOpenGame } from '../../state/game';
import { HeaderButton } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { NamingSheet } from '../lineup/NamingSheet';
import { useStack, type ScreenProps } from '../navigation/routes';
import { GameGate } from '../recovery/GameGate';
import { BoxScores } from './BoxScores';
import { Calls } from './Calls';
import { Corrections } from './Corrections';
import { DecisionsSheet } from './DecisionsSheet';
import { ReopenSheet } from './ReopenSheet';
import { ReportNotices } from './ReportNotices';
import { ResultBoard } from './ResultBoard';
import { ShareSheet } from './ShareSheet';
import { Story } from './Story';
import { useReport } from './use-report';
import { WinCredits } from './WinCredits';

type SheetName = 'share' | 'reopen' | 'decisions' | 'naming';

function GameReport() {
  const stack = useStack();
  const { id: gameId, state } = useOpenGame();
  // A league that allows a tablet for scoring only allows no win expectancy until the game is over.
  const showsAnalysis = state.setup.showAdvice || state.status !== 'live';
  const report = useReport();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [placeholder, setPlaceholder] = useState<PlayerId | null>(null);
  const close = () => setSheet(null);
  const openPlays = () => stack.navigate('Plays', { gameId });
  const openPlayer = (playerId: PlayerId) =>
    isPlaceholder(playerId) ? setPlaceholder(playerId) : stack.navigate('Player', { playerId });

  return (
    <Screen
      title="Report"
      subtitle={`${longDay(report.date)} · ${report.title}`}
      actions={
        <>
          {report.status === 'final' && (
            <HeaderButton label="Reopen" icon="undo" onPress={() => setSheet('reopen')} />
          )}
          <HeaderButton label="Plays" icon="list" onPress={openPlays} />
          <HeaderButton
            label="Share"
            icon="share"
            kind="accent"
            onPress={() => setSheet('share')}
          />
        </>
      }
    >
      <ReportNotices onOpenPlays={openPlays} />
      <ResultBoard report={report} onChangeDecisions={() => setSheet('decisions')} />
      {showsAnalysis && <Story report={report} />}
      {showsAnalysis && <Calls calls={report.calls} />}
      <BoxScores report={report} onOpenPlayer={openPlayer} />
      {showsAnalysis && <WinCredits report={report} onOpenPlayer={openPlayer} />}
      <Corrections
        report={report}
        onOpenPlays={openPlays}
        onNameOpponents={() => setSheet('naming')}
      />

      {sheet === 'share' && <ShareSheet report={report} onClose={close} />}
      {sheet === 'reopen' && <ReopenSheet onClose={close} />}
      {sheet === 'decisions' && <DecisionsSheet report={report} onClose={close} />}
      {sheet === 'naming' && <NamingSheet onClose={close} />}
      {placeholder !== null && (
        <NamingSheet placeholder={placeholder} onClose={() => setPlaceholder(null)} />
      )}
    </Screen>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  return (
    <GameGate gameId={route.params.gameId} title="Report">
      <GameReport />
    </GameGate>
  );
}
