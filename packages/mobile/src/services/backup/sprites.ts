// Takes drawn cats' PNG files into a backup, and puts them back.

import { fromByteArray, toByteArray } from 'base64-js';
import type { Cat } from '../../db/schema/cats';
import { SPRITE_FOLDER, type SpriteFiles } from '../../platform/sprites/types';
import type { Platform } from '../../platform/types';
import type { Backup } from './backup';

/** Base64 that opens with the PNG signature. */
export function isPng(base64: string): boolean {
  return (
    base64.startsWith('iVBORw0KGg') &&
    base64.length % 4 === 0 &&
    !/[^A-Za-z\d+/=]/.test(base64)
  );
}

/** Empty for a file that is missing. */
function readBase64(files: SpriteFiles, path: string): Promise<string> {
  return files.read(path).then(fromByteArray, () => '');
}

export async function gatherSprites(cats: Cat[], files: SpriteFiles) {
  const sprites: Backup['sprites'] = {};
  for (const path of cats.flatMap(cat => cat.sprite ?? [])) {
    const png = await readBase64(files, path);
    if (isPng(png)) sprites[path] = png;
  }
  return {
    sprites,
    // The cells are a drawing's source, so a lost file must not stop the backup.
    cats: cats.map(cat =>
      sprites[cat.sprite ?? ''] ? cat : { ...cat, sprite: null }
    ),
  };
}

/**
 * Returns the backup's cats as they should be stored. No file that is there is
 * touched, since the old cats still need theirs should the restore not finish.
 */
export async function layDownSprites(
  backup: Backup,
  { sprites: files, system }: Platform
): Promise<Cat[]> {
  const present = new Set(await files.list());
  const paths = new Map<string | null, string>();
  for (const [path, png] of Object.entries(backup.sprites)) {
    if (present.has(path) && (await readBase64(files, path)) === png) continue;
    const free = present.has(path)
      ? `${SPRITE_FOLDER}/${system.newId()}.png`
      : path;
    await files.write(free, toByteArray(png));
    paths.set(path, free);
  }
  return backup.tables.cats.map(cat => ({
    ...cat,
    sprite: paths.get(cat.sprite) ?? cat.sprite,
  }));
}
