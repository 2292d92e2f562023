import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchEmulators, LOCAL_ONLY_ENV, ROOT } from '../test/emulators/launch';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins';
import { connectAdmin, hasUsers, seedTeam, seedUser } from './demo/seed';
import { generateTeam } from './demo/team';

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean', default: false }, port: { type: 'string', default: '8081' } },
});

async function seedDemo(): Promise<void> {
  const members = await Promise.all(
    DEMO_LOGINS.map(async (login) => ({ user: await seedUser(login), role: login.role })),
  );
  const today = new Date();
  // A generated season ends in September.
  await seedTeam(
    generateTeam({ seed: 'herons', year: today.getFullYear() - (today.getMonth() < 9 ? 1 : 0) }),
    members,
  );
}

async function serveApp(signal: AbortSignal): Promise<void> {
  const args = ['start', 'dev', '--port', options.port, ...(options.lan ? [] : ['--localhost'])];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...LOCAL_ONLY_ENV },
  });
  signal.addEventListener('abort', () => expo.kill());

  console.log(
    `\nOpen Brickmark at http://localhost:${options.port}\n\nSign in with the password ${DEMO_PASSWORD} as`,
  );
  for (const { role, email } of DEMO_LOGINS) console.log(`  ${role.padEnd(8)}${email}`);
  console.log(
    '\nThe first load builds the app, which can take a minute. Ctrl-C saves the data and stops everything.\n',
  );
  await once(expo, 'close');
}

async function main(): Promise<void> {
  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopping.abort());

  console.log('Starting the Auth, Firestore and Functions emulators…');
  const appPort = Number(options.port);
  const host = options.lan ? '0.0.0.0' : '127.0.0.1';
  const stopEmulators = await launchEmulators({ appPort, host, dataDir: path.join(__dirname, '.data') });
  try {
    connectAdmin('127.0.0.1', appPort);
    if (!(await hasUsers())) await seedDemo();
    if (!stopping.signal.aborted) await serveApp(stopping.signal);
  } finally {
    await stopEmulators();
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
