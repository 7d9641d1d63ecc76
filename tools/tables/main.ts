import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runCommand } from '../command';
import { SEASONS } from '../mlb/files';
import { expectancyFiles } from './expectancy-files';
import { fitPlateModel } from './fit-plate-model';
import { observeSeason } from './observed-plays';
import { runnerOutcomeFiles } from './runner-outcomes';
import { tableText } from './table-text';
import { tacticFiles } from './tactic-files';

function buildFiles() {
  const plays = SEASONS.flatMap(observeSeason);
  const model = fitPlateModel(plays);
  const tables = {
    ...expectancyFiles(model, plays),
    ...tacticFiles(model, plays),
    ...runnerOutcomeFiles(SEASONS),
  };
  return Object.entries(tables).map(([path, table]) => ({ path, text: tableText(table) }));
}

runCommand(() => {
  const { check } = parseArgs({ options: { check: { type: 'boolean' } } }).values;
  const stale = buildFiles().filter(
    ({ path, text }) => !existsSync(path) || readFileSync(path, 'utf8') !== text,
  );
  if (check && stale.length > 0) {
    const paths = stale.map(({ path }) => `  ${path}`).join('\n');
    throw new Error(`These are not what the play-by-play builds. Run npm run tables.\n${paths}`);
  }
  for (const { path, text } of stale) {
    writeFileSync(path, text);
    console.log(`Wrote ${path}`);
  }
  console.log('The bundled tables match the play-by-play.');
});
