import { createInterface } from 'node:readline';
import { createExpectancy } from '../../src/baseball/expectancy/expectancy';
import type { Expectancy } from '../../src/baseball/expectancy/types';
import { runCommand } from '../command';
import { answer } from './answer';
import { readQuestion } from './question';

runCommand(async () => {
  const tables = new Map<number | null, Expectancy>();
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    const text = line.trim();
    if (text === '') continue;
    try {
      const question = readQuestion(text);
      const expectancy = tables.get(question.runsPerNine) ?? createExpectancy(question.runsPerNine);
      tables.set(question.runsPerNine, expectancy);
      console.log(JSON.stringify(answer(question, expectancy)));
    } catch (fault) {
      // A bad line still gets its line of output, so that answers stay in step with questions.
      const error = `Line ${lineNumber}: ${fault instanceof Error ? fault.message : String(fault)}`;
      console.log(JSON.stringify({ error }));
      console.error(error);
      process.exitCode = 1;
    }
  }
});
