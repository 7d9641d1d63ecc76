import { ordinal, slashLine } from '../../baseball/format';
import { readinessNote, recentWork } from '../../baseball/pitching/warnings';
import {
  listCandidates,
  type Candidate,
  type CandidateQuery,
} from '../../baseball/substitutions/candidates';
import {
  findPlayerIndex,
  getPitcher,
  type LineupDraft,
} from '../../baseball/substitutions/lineup-draft';
import type { PlayerId } from '../../baseball/vocabulary';
import { useHistory } from '../../state/history';
import { usePlayerLookup } from '../../state/players';
import { useGameBullpen } from '../pitching/use-game-bullpen';
import { useEditedGame } from './edited-game';
import type { PlayerOption } from './PlayerGrid';
import { useSideRoster } from './use-side-roster';

type CandidateOption = Candidate & PlayerOption;

const joinDetails = (...details: (string | null | undefined)[]) =>
  details.filter(Boolean).join(' · ');

function describeAssignment(lineup: LineupDraft, player: PlayerId): string | null {
  const index = findPlayerIndex(lineup, player);
  if (index < 0) return player === getPitcher(lineup) ? 'Pitching' : null;
  return joinDetails(lineup.slots[index]?.position, `Batting ${ordinal(index + 1)}`);
}

/** Pitchers come with their rest status, sorted by season pitch count; others by jersey number. */
export function useCandidateOptions(query: CandidateQuery): CandidateOption[] {
  const { side, role, lineup } = query;
  const { state } = useEditedGame();
  const players = usePlayerLookup();
  const roster = useSideRoster(side);
  const bullpen = useGameBullpen(side);
  const seasonRecords = useHistory().data?.season;

  function createPitcherOption(candidate: Candidate): CandidateOption {
    const readiness = bullpen.find(({ player }) => player.id === candidate.player)?.readiness;
    const throws = players.get(candidate.player)?.throws;
    const position = lineup.slots[findPlayerIndex(lineup, candidate.player)]?.position;
    const detail = joinDetails(position, throws && `${throws}HP`);
    if (candidate.violation || !readiness) return { ...candidate, detail };
    if (readiness.resting) return { ...candidate, detail, violation: readinessNote(readiness) };
    // An opponent's other games are not recorded, so he is never described as rested.
    const workload = side === 'us' ? readinessNote(readiness) : recentWork(readiness);
    return { ...candidate, detail: joinDetails(detail, workload) };
  }

  function createBatterOption(candidate: Candidate): CandidateOption {
    const bats = players.get(candidate.player)?.bats;
    const batting = seasonRecords?.get(candidate.player)?.batting;
    const rates = batting?.plateAppearances ? slashLine(batting) : null;
    const assignment = describeAssignment(lineup, candidate.player);
    return { ...candidate, detail: assignment ?? joinDetails(bats && `Bats ${bats}`, rates) };
  }

  if (role.as !== 'pitcher') return listCandidates(state, query, roster).map(createBatterOption);
  // `bullpen` is empty until earlier games are loaded, so it only determines the order.
  const pitchers = [...bullpen.map(({ player }) => player.id), ...roster];
  return listCandidates(state, query, pitchers).map(createPitcherOption);
}
