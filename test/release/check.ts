// Exports the production entry for every platform, and checks what went into each bundle.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { DEMO_PROJECT_ID } from '../../dev/ports';
import { expoExport } from '../e2e/support/build';
import { ROOT } from '../emulators/launch';

const OUTPUT = '.cache/release';
const PLATFORMS = ['ios', 'android', 'web'];

expoExport([...PLATFORMS.flatMap((platform) => ['-p', platform]), '--source-maps', '--output-dir', OUTPUT]);

for (const platform of PLATFORMS) {
  const folder = path.join(ROOT, OUTPUT, '_expo/static/js', platform);
  const files = readdirSync(folder).map((name) => ({
    isMap: name.endsWith('.map'),
    bytes: readFileSync(path.join(folder, name)),
  }));
  const sources = files
    .filter(({ isMap }) => isMap)
    .flatMap(({ bytes }) => JSON.parse(bytes.toString()).sources);
  const ours = sources.filter((source) => !source.includes('node_modules'));
  const bundle = Buffer.concat(files.filter(({ isMap }) => !isMap).map(({ bytes }) => bytes));

  assert(
    ours.some((source) => source.endsWith('src/engine/replay.ts')),
    `${platform} lacks the app`,
  );
  assert.deepEqual(
    ours.filter((source) => /^\/?(dev|test)\//.test(source.replace(ROOT, ''))),
    [],
  );
  assert(
    !bundle.includes(DEMO_PROJECT_ID) && !bundle.includes(DEMO_PASSWORD),
    `${platform} holds demo settings`,
  );
  console.log(
    `${platform}: ${(bundle.length / 1e6).toFixed(1)} MB from ${ours.length} of our files, none from dev/ or test/`,
  );
}
