import { fileName } from '../../../files/file-name';
import { Button } from '../../../ui/Button';
import { useShare } from '../../sharing/use-share';
import type { TeamSeason } from './team-season';

interface ExportButtonProps {
  season: TeamSeason;
  /** The last word of the file's name. */
  subject: string;
  csv: () => string;
}

export function ExportButton({ season, subject, csv }: ExportButtonProps) {
  const { shareFile } = useShare();
  const name = fileName([season.team.name, season.name, subject], 'csv');
  return (
    <Button
      label="Export CSV"
      icon="share"
      onPress={(event) => shareFile({ name, type: 'csv', text: csv() }, event)}
    />
  );
}
