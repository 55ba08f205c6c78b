import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { env } from 'node:process';
import { runCommand, runInBrowser } from '../browser/runCommand';
import { createCaseRunner } from './caseRunner';
import { parseCaseFile } from './parseCase';

runCommand(async () => {
  const [casePath, ...otherArguments] = process.argv.slice(2);
  if (!casePath || otherArguments.length > 0) throw new Error('usage: npm run --silent simulate -- case.json');
  // npm runs a script in the project root, and stores the caller's directory in INIT_CWD.
  const simulationCase = parseCaseFile(await readFile(path.resolve(env.INIT_CWD ?? '.', casePath)));
  const [samples] = await runInBrowser(async (browser) => (await createCaseRunner(browser))([simulationCase]));
  console.log(JSON.stringify({ samples }));
});
