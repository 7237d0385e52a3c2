// Renders the sounds into the app's assets and prints their measured levels.
// Arguments narrow it to the ids that contain them, such as "meow".

import { SOUND_FILES, SOUND_IDS, TAPES } from '@pawchime/shared/sound/catalog';
import { readSound, writeSound } from './files';
import { loudnessOf, meanOf, peakOf } from './levels';
import { PEAK_CEILING } from './master';
import { RECIPES } from './recipes/all';
import { seamOf } from './seam';
import { secondsOf } from './synth/signal';

const wanted = process.argv.slice(2);
const ids = SOUND_IDS.filter(
  id => wanted.length === 0 || wanted.some(part => id.includes(part))
);
if (ids.length === 0) throw new Error(`No sound matches ${wanted.join(', ')}`);

console.table(
  ids.map(id => {
    const rendered = RECIPES[id]();
    const peak = peakOf(rendered);
    if (peak > PEAK_CEILING) {
      throw new Error(
        `${id} peaks at ${peak.toFixed(1)} dBFS; make it quieter`
      );
    }
    writeSound(id, rendered);
    const shipped = readSound(id);
    return {
      file: SOUND_FILES[id].file,
      seconds: Number(secondsOf(shipped).toFixed(2)),
      loudness: Number(loudnessOf(shipped).toFixed(1)),
      peak: Number(peakOf(shipped).toFixed(1)),
      offset: Number(Math.abs(meanOf(shipped.samples)).toFixed(5)),
    };
  })
);

const loops = Object.values(TAPES)
  .flatMap(({ layers }) => layers)
  .filter(id => ids.includes(id));
for (const id of loops) {
  const { step, level } = seamOf(readSound(id));
  console.log(
    `${id} seam: step ${step.toFixed(2)}, level ${level.toFixed(2)} times the mean`
  );
}
