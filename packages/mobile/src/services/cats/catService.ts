// Making, changing and deleting cats.

import { cheered } from '@pawchime/shared/care/mood';
import { toByteArray } from 'base64-js';
import type { Cat } from '../../db/schema/cats';
import type { State } from '../../db/state';
import type { Core } from '../core/core';
import { Refusal } from '../core/refusal';
import type { CatDesign } from './catDesign';
import { moveIn } from './moveIn';
import { moveBack, moveOut } from './moveOut';
import { createSpriteKeeper } from './spriteKeeper';

export const MAX_CUSTOM_CATS = 200;

/** Refuses if the user cannot make another cat. */
export function requireSpace(state: State): void {
  const made = Object.values(state.cats).filter(cat => cat.origin === 'custom');
  if (made.length >= MAX_CUSTOM_CATS)
    throw new Refusal('cats.full', { limit: MAX_CUSTOM_CATS });
}

function requireOwnCat(state: State, id: string): Cat {
  const cat = state.cats[id];
  if (!cat || cat.origin === 'visitor') throw new Refusal('cats.missing');
  return cat;
}

/** A drawing that was made and then removed leaves no file. */
function bytesOf(drawing: string | null, png: string | null) {
  return drawing && png ? toByteArray(png) : null;
}

export function createCatService(core: Core) {
  const { store, platform, clock, notices, t } = core;
  const keeper = createSpriteKeeper(core);

  return {
    /** Resolves to the new cat's id. */
    add: ({ png, ...design }: CatDesign) =>
      keeper.update(bytesOf(design.drawing, png), (draft, sprite) => {
        requireSpace(draft);
        return moveIn(draft, { ...design, sprite, origin: 'custom' }, platform);
      }),

    edit: (id: string, { png, ...design }: CatDesign) =>
      keeper.update(bytesOf(design.drawing, png), (draft, sprite) => {
        const cat = requireOwnCat(draft, id);
        // An angel's mood does not drift, so drifting stops or starts from now.
        if (design.isAngel !== cat.isAngel)
          Object.assign(cat, cheered(cat, 0, clock.now()));
        Object.assign(cat, design);
        cat.sprite = design.drawing && (sprite ?? cat.sprite);
        // An angel is never away.
        if (cat.isAngel) cat.visitPeer = cat.visitEndsAt = null;
      }),

    /** Shows a notice that can undo it. Until then the sprite is held in memory. */
    async remove(id: string): Promise<void> {
      const cat = requireOwnCat(store.get(), id);
      // The cells are the drawing's source, so a lost file loses nothing.
      const png = cat.sprite
        ? await platform.sprites.read(cat.sprite).catch(() => null)
        : null;
      const roles = await keeper.update(null, draft => moveOut(draft, cat));
      const undo = () =>
        keeper.update(png, (draft, sprite) => {
          if (cat.origin === 'custom') requireSpace(draft);
          moveBack(draft, { ...cat, sprite }, roles);
        });
      notices.show({
        text: t('cats.deleted', { name: cat.name }),
        tone: 'info',
        action: { label: t('cats.undo'), run: undo },
      });
    },
  };
}
