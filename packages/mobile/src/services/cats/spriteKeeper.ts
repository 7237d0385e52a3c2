// Changes sprite files and cats' rows together. A file is written under a new
// name before its row, and a file that no row names is swept away, so a
// failure or a kill at any point leaves the old drawing or the new one.

import pLimit from 'p-limit';
import type { State } from '../../db/state';
import { SaveError } from '../../db/store';
import { SPRITE_FOLDER } from '../../platform/sprites/types';
import type { Core } from '../core/core';

export function createSpriteKeeper({ store, platform, lifecycle }: Core) {
  const { sprites, system } = platform;
  // One at a time, or a sweep could take a file whose row is on its way.
  const enqueue = pLimit(1);

  async function sweep(): Promise<void> {
    const paths = await sprites.list();
    const cats = Object.values(store.get().cats);
    const named = new Set(cats.map(cat => cat.sprite));
    for (const path of paths) if (!named.has(path)) await sprites.remove(path);
  }

  async function writeNew(png: Uint8Array): Promise<string> {
    const path = `${SPRITE_FOLDER}/${system.newId()}.png`;
    await sprites
      .write(path, png)
      .catch(() => sprites.write(path, png))
      .catch(error => Promise.reject(new SaveError(error)));
    return path;
  }

  lifecycle.add({ start: () => enqueue(sweep), stop: () => enqueue(() => {}) });

  return {
    /** Like `store.update`, with `png` saved at the path that `change` is given. */
    update: <T>(
      png: Uint8Array | null,
      change: (draft: State, sprite: string | null) => T
    ) =>
      enqueue(async () => {
        try {
          const sprite = png && (await writeNew(png));
          return await store.update(draft => change(draft, sprite));
        } finally {
          // The outcome stands either way, and the next launch sweeps again.
          await sweep().catch(() => {});
        }
      }),
  };
}
