import { appendFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import Papa from 'papaparse';
import { addCounts } from '../../src/baseball/stats/record';
import { runCommand } from '../command';
import { seasonDir, SEASONS } from '../mlb/files';
import { LINE_COLUMNS } from './lines';
import { emptyTally } from './replay-games';
import { replaySeason } from './replay-season';
import { validateSeason } from './validate-season';
import { findings } from './verdict';

const NAME_WIDTH = 42;
const CSV_ROWS = { columns: LINE_COLUMNS, header: false, newline: '\n' };

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { lines: { type: 'string' } },
    allowPositionals: true,
  });
  const directories = positionals.length > 0 ? positionals : SEASONS.map(seasonDir);
  directories.forEach(validateSeason);

  const total = emptyTally();
  if (values.lines) writeFileSync(values.lines, `${LINE_COLUMNS.join()}\n`);
  for (const directory of directories) {
    for (const { tally, lines, faults } of await replaySeason(directory)) {
      addCounts(total, tally);
      for (const fault of faults) console.error(fault);
      if (values.lines && lines.length > 0)
        appendFileSync(values.lines, `${Papa.unparse(lines, CSV_ROWS)}\n`);
    }
  }

  for (const { name, figure, target } of findings(total)) {
    const verdict = target ? `  [${target.isMet ? 'met' : 'MISSED'}: ${target.text}]` : '';
    console.log(`${name.padEnd(NAME_WIDTH)}${figure}${verdict}`);
    if (target && !target.isMet) process.exitCode = 1;
  }
});
