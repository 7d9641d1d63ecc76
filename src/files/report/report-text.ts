import { longDay } from '../../baseball/day';
import { counted, gain, halfInningName } from '../../baseball/format';
import { fullName, shortName } from '../../baseball/player-names';
import { callsSummary, comparisonOf, verdictOf } from '../../baseball/report/calls';
import { pitcherLabel } from '../../baseball/report/columns';
import type { Moment } from '../../baseball/report/moments';
import type { Report, ReportedCall } from '../../baseball/report/report';
import type { Batter, Pitcher, TeamReport } from '../../baseball/report/team-report';
import { battingDay, pitchingDay, swingName } from '../../baseball/report/words';
import { TACTIC_NAMES } from '../../baseball/tactics/names';

const INNINGS_IN_A_GROUP = 3;
const TOP_PLAYERS = 3;

/** "Hawks: 0 1 0 | 2 0 0 | 0 0 x (3 R, 7 H, 0 E, 5 LOB)" */
function scoreLine({ name, inningMarks, runs, hits, errors, leftOnBase }: TeamReport): string {
  const innings = inningMarks
    .filter((mark) => mark !== '')
    .map((mark, at) => (at > 0 && at % INNINGS_IN_A_GROUP === 0 ? `| ${mark}` : mark));
  const totals = `(${runs} R, ${hits} H, ${errors} E, ${leftOnBase} LOB)`;
  return [`${name}:`, ...innings, totals].join(' ');
}

const keyPlayLine = (moment: Moment) => `${moment.when}: ${moment.play} (${swingName(moment)})`;

const tookPart = ({ line }: Batter) =>
  line.plateAppearances + line.runs + line.steals + line.caughtStealing > 0;

const batterLine = (batter: Batter) => `${fullName(batter)}: ${battingDay(batter.line)}`;

const pitcherLine = (pitcher: Pitcher) =>
  `${pitcherLabel(pitcher)}: ${pitchingDay(pitcher.line)}, ${counted(pitcher.line.pitches, 'pitch', 'pitches')}`;

const callLine = (call: ReportedCall) =>
  `${halfInningName(call.situation)}, ${TACTIC_NAMES[call.tactic]}, ${shortName(call.who)}: ${verdictOf(call)} (${comparisonOf(call)})`;

const list = (title: string, lines: readonly string[]) =>
  lines.length > 0 ? [[title, ...lines.map((line) => `• ${line}`)].join('\n')] : [];

/** For a team chat, whose font is proportional: short lines, and nothing lined up with spaces. */
export function reportText(report: Report): string {
  const { us, them } = report.teams;
  const best = us.credits.filter(({ total }) => total > 0).slice(0, TOP_PLAYERS);
  const paragraphs = [
    `⚾ ${report.headline}\n${longDay(report.date)} · ${report.standing}`,
    ...list('By inning', report.lineScore.map(scoreLine)),
    ...list('Key plays, with our chance of winning', report.keyPlays.map(keyPlayLine)),
    ...list(
      'Win probability added',
      best.map((credit) => `${fullName(credit)}: ${gain(credit.total, 'wins')} points`),
    ),
    ...list('Our batting', us.batters.filter(tookPart).map(batterLine)),
    ...list('Our pitching', us.pitchers.map(pitcherLine)),
    ...list(callsSummary(report.calls), report.calls.map(callLine)),
    ...list('Their batting', them.batters.filter(tookPart).map(batterLine)),
    ...list('Their pitching', them.pitchers.map(pitcherLine)),
  ];
  return `${paragraphs.join('\n\n')}\n`;
}
