import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEMO_PROJECT_ID, emulatorPorts } from '../../dev/ports';
import { takeTurns } from './takeTurns';

export const ROOT = path.resolve(__dirname, '../..');

/** Keeps Expo and the Google libraries from calling any other host. */
export const LOCAL_ONLY_ENV = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

/** In a run of minutes, Java's optimizing compiler costs the Firestore emulator more than it saves. */
const QUICK_JAVA = { JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1' };

interface LaunchOptions {
  appPort: number;
  host?: string;
  /** Where data is kept between runs. Without it each run starts empty. */
  dataDir?: string;
}

/** The CLI refuses rules outside its config's folder, so the config with this run's ports goes in the root. */
function writeConfig(appPort: number, host: string): string {
  const ports = emulatorPorts(appPort);
  const file = path.join(ROOT, `.firebase.${appPort}.json`);
  const emulators = {
    auth: { host, port: ports.auth },
    firestore: { host: '127.0.0.1', port: ports.firestoreDirect, websocketPort: appPort + 4 },
    functions: { host, port: ports.functions },
    hub: { host: '127.0.0.1', port: appPort + 5 },
    logging: { host: '127.0.0.1', port: appPort + 6 },
    eventarc: { host: '127.0.0.1', port: appPort + 7 },
    tasks: { host: '127.0.0.1', port: appPort + 8 },
    ui: { enabled: false },
    singleProjectMode: false,
  };
  const project: object = JSON.parse(readFileSync(path.join(ROOT, 'firebase.json'), 'utf8'));
  writeFileSync(file, JSON.stringify({ ...project, emulators }));
  return file;
}

/** Builds the functions and starts the Auth, Firestore and Functions emulators. The result stops them. */
export async function launchEmulators({
  appPort,
  host = '127.0.0.1',
  dataDir,
}: LaunchOptions): Promise<() => Promise<void>> {
  execFileSync('npm', ['run', '-s', 'build', '-w', 'functions'], { cwd: ROOT, stdio: 'inherit' });
  const { firestore, firestoreDirect } = emulatorPorts(appPort);
  const stopProxy = await takeTurns(host, firestore, firestoreDirect);
  const config = writeConfig(appPort, host);
  // The CLI finds its hub through a file in the temp folder, which two runs must not share.
  const scratch = mkdtempSync(path.join(tmpdir(), 'brickmark-'));
  const args = ['emulators:start', '--only', 'auth,firestore,functions'];
  args.push('--project', DEMO_PROJECT_ID, '--config', config);
  if (dataDir) args.push('--export-on-exit', dataDir);
  if (dataDir && existsSync(dataDir)) args.push('--import', dataDir);

  // Detached, so that Ctrl-C reaches the CLI once, through `stop`: a second signal would abort its export.
  const cli = spawn('firebase', args, {
    cwd: ROOT,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...QUICK_JAVA,
      ...process.env,
      ...LOCAL_ONLY_ENV,
      TMPDIR: scratch,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
  let output = '';
  const closed = once(cli, 'close').finally(() => {
    stopProxy();
    rmSync(config, { force: true });
    rmSync(scratch, { recursive: true, force: true });
  });
  await new Promise<void>((resolve, reject) => {
    const read = (chunk: Buffer): void => {
      output = (output + chunk.toString()).slice(-8000);
      if (output.includes('All emulators ready')) resolve();
    };
    cli.stdout.on('data', read);
    cli.stderr.on('data', read);
    closed.then(
      () => reject(new Error(`The emulators did not start:\n${output}`)),
      (cause: unknown) =>
        reject(new Error('Could not run `firebase`. Is the Firebase CLI on PATH?', { cause })),
    );
  });

  return async () => {
    if (!cli.killed) cli.kill('SIGINT');
    await closed;
  };
}
