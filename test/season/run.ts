import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const [file, ...opponents] = process.argv.slice(2);
if (opponents.length === 0) {
  console.error('Usage: npm run test:season -- FILE OPPONENT…');
  process.exit(2);
}

const scratch = mkdtempSync(path.join(tmpdir(), 'brickmark-season-'));
const tapLog = path.join(scratch, 'taps');
const { status } = spawnSync('npx', ['playwright', 'test', '--project=season'], {
  stdio: 'inherit',
  env: { ...process.env, SEASON: JSON.stringify({ file: path.resolve(file), opponents, tapLog }) },
});
if (status === 0) {
  const counts = readFileSync(tapLog, 'utf8').trim().split('\n');
  console.log(`${counts.reduce((total, count) => total + Number(count), 0)} taps`);
}
rmSync(scratch, { recursive: true });
process.exit(status ?? 1);
