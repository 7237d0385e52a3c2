// `npm run -s replay -- FILE...` prints one line of results for each walk script.

import { readFileSync } from 'node:fs';
import { replayScript } from '../script/replayScript';
import { parseWalkScript } from '../script/walkScript';
import { runCommand } from './jsonLines';

runCommand(async files => {
  if (files.length === 0)
    throw new Error('Usage: npm run -s replay -- FILE...');
  for (const file of files) {
    const result = await replayScript(
      parseWalkScript(readFileSync(file, 'utf8'), file)
    );
    console.log(JSON.stringify({ file, ...result }));
  }
});
