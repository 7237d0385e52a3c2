// Unpacks Fusion Pixel into the app's assets, unmodified, with its licence.

import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PIXEL_FONTS } from '../packages/mobile/src/theme/theme';

const FOLDER = 'packages/mobile/src/assets/fonts';
const REGIONS = { tc: 'zh-Hant', sc: 'zh-Hans', jp: 'ja' } as const;

const woff2 = createRequire(__filename)('wawoff2') as {
  decompress(font: Uint8Array): Promise<Uint8Array>;
};

async function unpack(): Promise<void> {
  for (const [region, language] of Object.entries(REGIONS)) {
    const name = `fusion-pixel-12px-proportional-${region}`;
    const source = `node_modules/@fontsource/${name}`;
    const font = await woff2.decompress(
      readFileSync(`${source}/files/${name}-latin-400-normal.woff2`)
    );
    writeFileSync(`${FOLDER}/${PIXEL_FONTS[language]}.otf`, font);
    copyFileSync(`${source}/LICENSE`, `${FOLDER}/LICENSE`);
  }
}

void unpack();
