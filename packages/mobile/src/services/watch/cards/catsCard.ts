// The cats to walk with, a page at a time so that any number of them fits.

import { portraitOf } from '@pawchime/shared/watch/pictures';
import type { WatchCard } from '@pawchime/shared/watch/protocol';
import type { Cat } from '../../../db/schema/cats';
import { companionOf, isAway, ownCats } from '../../../db/selectors';
import type { State } from '../../../db/state';
import { button } from '../actions';
import { clipped, type Easel } from './easel';

const CATS_PER_PAGE = 12;

export function catsAtHome(state: State): Cat[] {
  return ownCats(state).filter(cat => !isAway(cat));
}

export function catsCard({ state, t, show }: Easel, wanted: number): WatchCard {
  const cats = catsAtHome(state);
  const companion = companionOf(state);
  const pages = Math.max(1, Math.ceil(cats.length / CATS_PER_PAGE));
  // The pages wrap round, so the newest cats are one tap from the oldest.
  const page = wanted % pages;
  const menu = cats
    .slice(page * CATS_PER_PAGE, (page + 1) * CATS_PER_PAGE)
    .map(cat =>
      button(clipped(cat.name), ['choose', cat.id], {
        isMain: cat === companion,
        spriteId: show(portraitOf(cat)),
      })
    );
  const turns = [
    button(t('watch.previous'), ['cats', page + pages - 1]),
    button(t('watch.next'), ['cats', page + 1]),
  ];

  return {
    id: `cats:${page}`,
    title: t('watch.walkWith'),
    detail: pages > 1 ? `${page + 1} / ${pages}` : undefined,
    choices: pages > 1 ? turns : [],
    menu: [...menu, button(t('common.back'), ['back'])],
  };
}
