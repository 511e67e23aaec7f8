import { execFileSync } from 'node:child_process';

interface RunOptions {
  cwd?: string;
  variant?: 'phone' | 'watch';
}

/** Runs one of the expo package's commands without network access, and returns its standard output. */
export function runExpo(command: 'cli' | 'autolinking', args: string[], options: RunOptions = {}): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${command}`), ...args], {
    cwd: options.cwd,
    env: { ...process.env, APP_VARIANT: options.variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
