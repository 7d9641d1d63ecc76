import { ordinal, slashLine } from '../../../baseball/format';
import { sumRecords, type BattingLine } from '../../../baseball/stats/record';
import { useGameSelector } from '../../../state/game';
import { useHistory } from '../../../state/history';
import { useNameOf } from '../../../state/players';
import { FittedText } from '../FittedText';
import { useSizes } from '../live-layout';
import { useTagOf } from '../runner-names';
import { PlayerPlate } from './PlayerPlate';

const FEATS = [
  ['homeRuns', 'HR'],
  ['rbi', 'RBI'],
  ['walks', 'BB'],
] as const;

/** "1 for 2, HR, 2 RBI" */
function dayLine(line: BattingLine | undefined, isBrief: boolean): string {
  if (!line?.plateAppearances) return isBrief ? '0 for 0' : 'First time up';
  const feats = FEATS.filter(([count]) => !isBrief && line[count] > 0).map(([count, name]) =>
    line[count] > 1 ? `${line[count]} ${name}` : name,
  );
  return [`${line.hits} for ${line.atBats}`, ...feats].join(', ');
}

export function Batter() {
  const { isCompact, detail } = useSizes();
  const nameOf = useNameOf();
  const tagOf = useTagOf();
  const history = useHistory().data;
  const batter = useGameSelector(({ state }) => state.batter);
  const onDeck = useGameSelector(({ state }) => state.onDeck);
  const slot = useGameSelector(({ state }) => state.teams[state.battingSide].dueUp);
  const today = useGameSelector(({ state }) =>
    state.batter ? state.teams[state.battingSide].batting[state.batter] : undefined,
  );

  const earlier = batter ? history?.season.get(batter)?.batting : undefined;
  const season = earlier && sumRecords([{ batting: earlier }, { batting: today }]).batting;
  const place = `${isCompact ? 'Bats' : 'Batting'} ${ordinal(slot + 1)}`;
  const onDeckText = onDeck && (isCompact ? `next ${tagOf(onDeck)}` : `on deck ${nameOf(onDeck)}`);
  const next = onDeckText ? ` · ${onDeckText}` : '';

  return (
    <PlayerPlate role="Batter" playerId={batter} caption={place + next}>
      <FittedText variant={detail} color="onBoardMuted">
        {dayLine(today, isCompact) + (season ? ` · ${slashLine(season)}` : '')}
      </FittedText>
    </PlayerPlate>
  );
}
