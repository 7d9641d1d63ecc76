import { Column, Columns } from '../../ui/Columns';
import { Screen } from '../../ui/Screen';
import { AboutCard } from './AboutCard';
import { BackupCard } from './BackupCard';
import { DisplayCard } from './DisplayCard';
import { EraseCard } from './EraseCard';
import { LeagueCard } from './LeagueCard';
import { StatisticsCard } from './StatisticsCard';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <Columns>
        <Column>
          <LeagueCard />
          <StatisticsCard />
          <DisplayCard />
        </Column>
        <Column>
          <BackupCard />
          <EraseCard />
          <AboutCard />
        </Column>
      </Columns>
    </Screen>
  );
}
