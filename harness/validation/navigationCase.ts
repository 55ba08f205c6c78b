import { execSync } from 'node:child_process';
import { env, stderr } from 'node:process';
import { measureGrowth } from '../../e2e/support/navigationRounds';
import { checkAtMost } from '../../src/validation/check';
import { runInApp } from '../benchmark/app/appPage';
import type { ValidationCase } from './validationCase';

const ROUND_COUNT = 50;

/** Runs on the dev export, which it builds unless E2E_DEV_EXPORT_DIRECTORY names one. */
export const NAVIGATION_CASE: ValidationCase = {
  name: `Navigation: ${ROUND_COUNT} rounds on all grids`,
  // The rounds change the grid themselves, so the case runs once.
  gridSizes: [32],
  runChecks: async () => {
    if (!env.E2E_DEV_EXPORT_DIRECTORY) execSync('npm run build:dev', { stdio: ['ignore', stderr, stderr] });
    const figures = await runInApp({ entryPoint: 'dev' }, (page) => measureGrowth(page, ROUND_COUNT));
    return figures.map(({ quantity, value }) => checkAtMost(quantity, value, 0));
  },
};
