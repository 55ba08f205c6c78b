import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI without network access. Throws when it exits with a non-zero status. */
export function runExpo(args: readonly string[], environment: Readonly<Record<string, string>> = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', ...environment },
    stdio: 'inherit',
  });
}
