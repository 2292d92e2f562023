import { execFileSync } from 'node:child_process';
import { LOCAL_ONLY_ENV, ROOT } from '../../emulators/launch';

export function expoExport(args: string[], env = {}) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...args], {
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, ...LOCAL_ONLY_ENV, ...env },
  });
}
