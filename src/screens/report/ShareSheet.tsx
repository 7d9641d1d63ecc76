import type { Report } from '../../baseball/report/report';
import { fileName } from '../../files/file-name';
import { reportCsv } from '../../files/report/report-csv';
import { reportPage } from '../../files/report/report-page';
import { reportText } from '../../files/report/report-text';
import { useExpectancy } from '../../state/expectancy';
import { useSettings } from '../../state/settings';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import { useShare } from '../sharing/use-share';

const PAPER_NAMES = { a4: 'A4', letter: 'Letter' };

/** It stays open after a tap, because iOS presents the share sheet from it. */
export function ShareSheet({ report, onClose }: { report: Report; onClose: () => void }) {
  const { shareFile, shareMessage, sharePdf } = useShare();
  const { eraInnings, paper } = useSettings();
  const { label: tables } = useExpectancy();
  const named = (extension: string) => fileName([report.date, report.title], extension);

  return (
    <Sheet title="Share the report" size="small" onClose={onClose}>
      <Field
        label="For the meeting"
        hint={`Everything here, with a scorecard for each team. On ${PAPER_NAMES[paper]} paper, as chosen in Settings.`}
      >
        <Button
          label="Share as PDF"
          icon="print"
          kind="primary"
          onPress={(press) =>
            sharePdf(
              { name: named('pdf'), html: reportPage(report, { eraInnings, tables }) },
              press,
            )
          }
        />
      </Field>
      <Field
        label="For the team chat"
        hint="The result, the key plays and each player’s day, as a message or a text file."
      >
        <Button
          label="Send as a message"
          icon="share"
          onPress={() => shareMessage(reportText(report))}
        />
        <Button
          label="Share as text"
          icon="file"
          onPress={(press) =>
            shareFile({ name: named('txt'), type: 'text', text: reportText(report) }, press)
          }
        />
      </Field>
      <Field label="For a spreadsheet" hint="Every count, call and play.">
        <Button
          label="Share as CSV"
          icon="table"
          onPress={(press) =>
            shareFile(
              { name: named('csv'), type: 'csv', text: reportCsv(report, eraInnings) },
              press,
            )
          }
        />
      </Field>
    </Sheet>
  );
}
