// Pixels: how they reach the watch, and that they always fit.

import UPNG from '@pdf-lib/upng';
import { moveIn } from '@pawchime/mobile/src/services/cats/moveIn';
import { drawingImage } from '@pawchime/shared/cats/drawing';
import { STREET_CATS } from '@pawchime/shared/encounters/streetCats/kinds';
import { createRandom } from '@pawchime/shared/random/random';
import { catPicture, portraitOf } from '@pawchime/shared/watch/pictures';
import { MAX_MESSAGE_BYTES } from '@pawchime/shared/watch/protocol';
import { RHYTHMS } from '@pawchime/shared/watch/rhythms';
import { sampleCats } from '../../dev/samples/sampleCats';
import { startWalker, type Walker } from './support';

const sentSpriteIds = ({ sent }: Walker) =>
  sent
    .flatMap(({ text }) => JSON.parse(text).sprites ?? [])
    .map(({ id }) => id);

function noise(seed: number): string {
  const random = createRandom(seed);
  return Array.from({ length: 1024 }, () =>
    Math.floor(16 * random()).toString(16)
  ).join('');
}

it('sends each sprite once, across restarts of both sides', async () => {
  const walker = await startWalker();
  for (let meetings = 0; meetings < 2; meetings++) {
    await walker.meet();
    for (const label of ['Feed', 'Pet', 'Done']) await walker.press(label);
    await walker.phone.restart();
    walker.watch.app.restart();
  }
  const ids = sentSpriteIds(walker);
  expect(ids.length).toBeGreaterThan(4);
  expect(ids).toEqual([...new Set(ids)]);
});

it('sends a sprite again to a watch that has lost it', async () => {
  const { watch, glance } = await startWalker();
  const sprites = watch.app.sprites.get();
  watch.app.sprites.set([]);
  await glance();
  expect(sprites).toHaveLength(1);
  expect(watch.app.sprites.get()).toEqual(sprites);
});

it('offers each of 200 drawn cats with the longest names, within the limit', async () => {
  const { phone, watch, press, card, sent, state } = await startWalker();
  await phone.services.store.update(draft =>
    sampleCats(200).forEach((cat, index) => {
      const name = `${index}${'👨‍👩‍👧‍👦'.repeat(16)}e${'\u0301'.repeat(5000)}`;
      moveIn(
        draft,
        { ...cat, name, drawing: noise(index) },
        phone.services.platform
      );
    })
  );
  await phone.settle();
  await press('Choose a cat');

  const offered = new Set();
  do {
    await press('Previous');
    const held = watch.app.sprites.get().map(({ id }) => id);
    for (const { spriteId } of card().menu.slice(0, -1)) {
      expect(held).toContain(spriteId);
      offered.add(spriteId);
    }
  } while (card().detail !== '1 / 17');
  expect(offered.size).toBe(200);

  const { label, spriteId } = card().menu[1];
  const { png } = watch.app.sprites.get().find(({ id }) => id === spriteId);
  const file = Uint8Array.from(Buffer.from(png, 'base64')).buffer;
  const rgba = new DataView(UPNG.toRGBA8(UPNG.decode(file))[0]);
  const { pixels } = drawingImage(noise(1));
  expect(pixels.map((_, index) => rgba.getUint32(4 * index))).toEqual(pixels);

  await press(label);
  expect(state().cats[state().settings.companionCatId].drawing).toBe(noise(1));
  const sizes = sent.map(({ text }) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(MAX_MESSAGE_BYTES);
});

it('gives pictures that differ different ids', () => {
  const ids = STREET_CATS.flatMap(({ look }) =>
    [false, true].flatMap(isAngel => {
      const cat = { ...look, drawing: null, isAngel };
      return [
        portraitOf(cat),
        catPicture(cat, 'sit'),
        catPicture(cat, 'walk'),
        catPicture(cat, 'walk', { effect: 'hearts' }),
      ].map(({ id }) => id);
    })
  );
  expect(new Set(ids).size).toBe(ids.length);
});

it('gives no cat’s rhythm to a quarter, an arrival or a souvenir', () => {
  const gaps = [
    ...Object.values(RHYTHMS),
    ...STREET_CATS.map(kind => kind.signature),
  ].map(beats => String(beats.slice(0, -1).map(beat => beat.gapMs)));
  expect(new Set(gaps).size).toBe(19);
});
