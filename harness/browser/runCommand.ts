import { chromium, type Browser } from '@playwright/test';
import { getLaunchOptions } from './launchOptions';

export async function runInBrowser<Result>(
  runTask: (browser: Browser) => Promise<Result>,
  extraArguments: readonly string[] = [],
): Promise<Result> {
  const browser = await chromium.launch(getLaunchOptions(extraArguments));
  try {
    return await runTask(browser);
  } finally {
    await browser.close();
  }
}

/** Runs a command-line entry point. A failure prints its message to standard error and sets the exit code to 1. */
export function runCommand(runMain: () => Promise<void>): void {
  runMain().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
