import { LEAGUE_LEVELS } from '../../baseball/vocabulary';
import { useScoringLevel } from '../../state/expectancy';
import { LEAGUE_LEVEL_NAMES } from '../../state/scoring-level';
import { useSettings } from '../../state/settings';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { RunsPerNineField } from './RunsPerNineField';
import { SettingChoice } from './SettingChoice';

const LEVELS = LEAGUE_LEVELS.map((value) => ({ value, label: LEAGUE_LEVEL_NAMES[value] }));

const SCORING_LEVELS = [
  { value: 'mlb', label: 'MLB' },
  { value: 'league', label: 'Our level' },
  { value: 'recorded', label: 'Our games' },
  { value: 'typed', label: 'Custom' },
] as const;

export function LeagueCard() {
  const { scoringLevel } = useSettings();
  const { label, runsPerNine } = useScoringLevel();
  const needsGames = scoringLevel === 'recorded' && runsPerNine === null;

  return (
    <Card title="League">
      <SettingChoice
        name="leagueLevel"
        label="League level"
        hint="Sets what the advice expects of an average player, until his own record takes over."
        options={LEVELS}
      />
      <SettingChoice
        name="scoringLevel"
        label="Scoring level"
        hint="Fits the run and win tables, and the advice, to how freely runs come. Where they come easily, an out costs more."
        options={SCORING_LEVELS}
      />
      {scoringLevel === 'typed' && <RunsPerNineField />}
      <Notice
        text={`Tables in use: ${label}${needsGames ? ', until more of your games are finished' : ''}.`}
      />
    </Card>
  );
}
