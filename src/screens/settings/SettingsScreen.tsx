import { Column, Columns } from '../../ui/Columns';
import { Screen } from '../../ui/Screen';
import { AboutCard } from './AboutCard';
import { BackupPanel } from './BackupPanel';
import { DisplayCard } from './DisplayCard';
import { EraseCard } from './EraseCard';
import { LeagueCard } from './LeagueCard';
import { StatisticsCard } from './StatisticsCard';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <BackupPanel />
      <Columns>
        <Column>
          <LeagueCard />
          <StatisticsCard />
        </Column>
        <Column>
          <DisplayCard />
          <EraseCard />
          <AboutCard />
        </Column>
      </Columns>
    </Screen>
  );
}
