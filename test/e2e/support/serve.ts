// Starts the emulators and serves a production-mode export of the dev entry, until it is signalled to stop.
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { APP_PORT, HOST } from '../../emulators/address';
import { launchEmulators, ROOT } from '../../emulators/launch';
import { expoExport } from './build';

const emulators = launchEmulators({ appPort: APP_PORT });

async function stop(code: number) {
  await emulators.then(
    (stopEmulators) => stopEmulators(),
    () => undefined,
  );
  process.exit(code);
}

async function serve() {
  expoExport(['-p', 'web', '--output-dir', 'dist', 'dev']);
  await emulators;
  createServer(sirv(path.join(ROOT, 'dev/dist'), { single: true, dev: true, etag: true })).listen(
    APP_PORT,
    HOST,
  );
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop(0));
serve().catch((error) => {
  console.error(error);
  return stop(1);
});
