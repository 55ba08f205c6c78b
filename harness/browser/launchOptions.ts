import type { LaunchOptions } from '@playwright/test';
import { env } from 'node:process';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const executablePath =
    env.CHROMIUM_PATH || EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`CHROMIUM_PATH is not set, and PATH has none of ${EXECUTABLE_NAMES.join(', ')}`);
  return executablePath;
}

/** Headless Chromium on the GPU. On Linux, EGL selects Mesa's llvmpipe rasterizer when there is no GPU. */
export function getLaunchOptions(extraArguments: readonly string[] = []): LaunchOptions {
  const backendArguments = process.platform === 'linux' ? ['--use-angle=gl-egl'] : [];
  return {
    executablePath: findChromium(),
    // The watchdog would terminate the GPU process during a long shader compilation on a loaded machine.
    args: ['--enable-gpu', '--ignore-gpu-blocklist', '--disable-gpu-watchdog', ...backendArguments, ...extraArguments],
  };
}
