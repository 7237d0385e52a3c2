// Gathers the numbered SQL migrations into one JSON file that the app can import.

import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const FOLDER = 'packages/mobile/src/db/migrations';

const migrations = readdirSync(FOLDER)
  .filter(name => name.endsWith('.sql'))
  .sort()
  .map(name => readFileSync(`${FOLDER}/${name}`, 'utf8'));

writeFileSync(
  `${FOLDER}/bundled.json`,
  `${JSON.stringify(migrations, null, 2)}\n`
);
