import { ordinal, slashLine } from '../../../baseball/format';
import { addCounts, type BattingLine } from '../../../baseball/stats/record';
import { useGameSelector } from '../../../state/game';
import { useHistory, type History } from '../../../state/history';
import { useNameOf } from '../../../state/players';
import { FittedText } from '../FittedText';
import { useSizes } from '../live-layout';
import { useTagOf } from '../runner-names';
import { PlayerPlate } from './PlayerPlate';

const HIGHLIGHTED_COUNTS = [
  ['homeRuns', 'HR'],
  ['rbi', 'RBI'],
  ['walks', 'BB'],
] as const;

/** "1 for 2, HR, 2 RBI" */
function formatGameLine(line: BattingLine | undefined, isBrief: boolean): string {
  if (!line?.plateAppearances) return isBrief ? '0 for 0' : 'First time up';
  const highlights = HIGHLIGHTED_COUNTS.filter(([count]) => !isBrief && line[count] > 0).map(
    ([count, name]) => (line[count] > 1 ? `${line[count]} ${name}` : name),
  );
  return [`${line.hits} for ${line.atBats}`, ...highlights].join(', ');
}

function BattingOrderText() {
  const { isCompact } = useSizes();
  const nameOf = useNameOf();
  const tagOf = useTagOf();
  const onDeck = useGameSelector(({ state }) => state.onDeck);
  const slot = useGameSelector(({ state }) => state.teams[state.battingSide].dueUp);
  const slotText = `${isCompact ? 'Bats' : 'Batting'} ${ordinal(slot + 1)}`;
  if (!onDeck) return slotText;
  return `${slotText} · ${isCompact ? `next ${tagOf(onDeck)}` : `on deck ${nameOf(onDeck)}`}`;
}

/** This game's line, then the season's slash line with this game included. */
function BattingLineText({ season }: { season: History['season'] | undefined }) {
  const { isCompact } = useSizes();
  const batter = useGameSelector(({ state }) => state.batter);
  const gameLine = useGameSelector(({ state }) =>
    state.batter ? state.teams[state.battingSide].batting[state.batter] : undefined,
  );
  const gameText = formatGameLine(gameLine, isCompact);
  const earlierLine = batter && season?.get(batter)?.batting;
  if (!earlierLine) return gameText;
  const seasonLine = { ...earlierLine };
  addCounts(seasonLine, gameLine);
  return `${gameText} · ${slashLine(seasonLine)}`;
}

export function Batter() {
  const { detail } = useSizes();
  const history = useHistory().data;
  return (
    <PlayerPlate role="batter" caption={<BattingOrderText />}>
      <FittedText variant={detail} color="onBoardMuted">
        <BattingLineText season={history?.season} />
      </FittedText>
    </PlayerPlate>
  );
}
