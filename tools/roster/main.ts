import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { readRosterFile } from '../../src/files/roster/read-roster';
import { describeSkipped } from '../../src/files/roster/roster';
import { runCommand } from '../command';

runCommand(async () => {
  const [name] = process.argv.slice(2);
  if (!name) throw new Error('Usage: npm run -s roster -- FILE');
  // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', name);

  const { size } = await stat(path);
  const roster = await readRosterFile({ name, size, bytes: () => readFile(path) });
  for (const row of roster.skipped) console.error(describeSkipped(row));
  if (roster.refusal) throw new Error(roster.refusal);
  console.log(JSON.stringify(roster.entries, ['name', 'number', 'bats', 'throws'], 2));
});
