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
import { hasPitched } from '../pitching/use-bullpen';
import { useGameBullpen } from '../pitching/use-game-bullpen';
import { useEditedGame } from './edited-game';
import type { PlayerOption } from './PlayerGrid';
import { getRestViolation } from './rest-violation';
import { useSideRoster } from './use-side-roster';

/** In display order. `pitchers` holds the players with a pitching record, eligible or not. */
export const CANDIDATE_GROUPS = ['pitchers', 'bench', 'lineup', 'ineligible'] as const;
type CandidateGroup = (typeof CANDIDATE_GROUPS)[number];

type CandidateOption = PlayerOption & { group: CandidateGroup };

function getGroup({ violation, isInLineup }: Candidate): CandidateGroup {
  if (violation) return 'ineligible';
  return isInLineup ? 'lineup' : 'bench';
}

/** Sorts options without a violation first. */
const compareEligibility = (a: PlayerOption, b: PlayerOption) =>
  Number(a.violation !== null) - Number(b.violation !== null);

const joinDetails = (...details: (string | null | undefined)[]) =>
  details.filter(Boolean).join(' · ');

function describeAssignment(lineup: LineupDraft, player: PlayerId): string | null {
  const index = findPlayerIndex(lineup, player);
  if (index < 0 && player === getPitcher(lineup)) return 'Pitching';
  if (index < 0) return player === lineup.nonBatter.player ? 'Fielding only' : null;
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
    const { player } = candidate;
    const arm = bullpen.find((entry) => entry.player.id === player);
    const throws = players.get(player)?.throws;
    const position = [...lineup.slots, lineup.nonBatter].find(
      (slot) => slot.player === player,
    )?.position;
    const violation = candidate.violation ?? getRestViolation(bullpen, player);
    // An opponent's other games are not recorded, so he is never described as rested.
    const describeWorkload = side === 'us' && !violation ? readinessNote : recentWork;
    return {
      player,
      violation,
      detail: joinDetails(
        position,
        throws && `${throws}HP`,
        arm && describeWorkload(arm.readiness),
      ),
      group: arm && hasPitched(arm) ? 'pitchers' : getGroup(candidate),
    };
  }

  function createBatterOption(candidate: Candidate): CandidateOption {
    const bats = players.get(candidate.player)?.bats;
    const batting = seasonRecords?.get(candidate.player)?.batting;
    const rates = batting?.plateAppearances ? slashLine(batting) : null;
    const assignment = describeAssignment(lineup, candidate.player);
    const detail = assignment ?? joinDetails(bats && `Bats ${bats}`, rates);
    return { ...candidate, detail, group: getGroup(candidate) };
  }

  function createRunnerOption(candidate: Candidate): CandidateOption {
    const speed = players.get(candidate.player)?.ratings.speed;
    const assignment = describeAssignment(lineup, candidate.player);
    const detail = joinDetails(assignment, speed ? `Speed ${speed} of 5` : null);
    return { ...candidate, detail, group: getGroup(candidate) };
  }

  if (role.as === 'pitcher') {
    // `bullpen` is empty until earlier games are loaded, so it only determines the order.
    const pitchers = [...bullpen.map(({ player }) => player.id), ...roster];
    return listCandidates(state, query, pitchers).map(createPitcherOption).sort(compareEligibility);
  }
  const replacesRunner =
    role.as === 'courtesyRunner' ||
    (side === state.battingSide && state.runners.some(({ slot }) => slot === role.slot));
  const createOption = replacesRunner ? createRunnerOption : createBatterOption;
  return listCandidates(state, query, roster).map(createOption);
}
