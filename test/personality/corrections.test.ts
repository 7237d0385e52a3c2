// A keeper's corrections to the chips, which outlast edits of the text.

import {
  addChip,
  chipsOf,
  flipChip,
  NO_CORRECTIONS,
  personalityOf,
  removeChip,
  type Chip,
  type Corrections,
} from '@pawchime/shared/personality/corrections';

const SHY: Chip = { kind: 'trait', trait: 'boldness', level: 'low' };
const BOLD: Chip = { ...SHY, level: 'high' };
const LIKES_BOX: Chip = { kind: 'likes', interest: 'box' };
const HATES_BOX: Chip = { kind: 'dislikes', interest: 'box' };
const LIKES_SOFA: Chip = { kind: 'likes', interest: 'sofa' };
const NIGHT: Chip = { kind: 'activeAt', dayPart: 'night' };
const TEXT = 'Shy night owl. Sits in a box in the morning.';
const READ = [SHY, LIKES_BOX, NIGHT];

const catWith = (habits: string, corrections: Corrections) =>
  personalityOf({ personality: '', habits, corrections });
const chips = (habits: string, corrections: Corrections) =>
  chipsOf(catWith(habits, corrections));

test('uncorrected chips are what the text says', () => {
  expect(chips(TEXT, NO_CORRECTIONS)).toEqual(READ);
});

test('a removed chip stays away, and so does its opposite', () => {
  const removed = READ.reduce(removeChip, NO_CORRECTIONS);
  expect(chips(TEXT, removed)).toEqual([]);
  expect(chips('Brave. Hates boxes, loves the sofa.', removed)).toEqual([
    LIKES_SOFA,
  ]);
});

test('a flipped chip holds, also once the text agrees with it', () => {
  const flipped = READ.reduce(flipChip, NO_CORRECTIONS);
  expect(chips(TEXT, flipped)).toEqual([BOLD, HATES_BOX, NIGHT]);
  expect(chips('Brave. Hates boxes.', flipped)).toEqual([BOLD, HATES_BOX]);
  expect(chips(TEXT, [BOLD, HATES_BOX].reduce(flipChip, flipped))).toEqual(
    READ
  );
});

test('an added chip holds without text, against it and after a removal', () => {
  const added = READ.reduce(addChip, removeChip(NO_CORRECTIONS, SHY));
  expect(chips('', added)).toEqual(READ);
  expect(chips('Brave. Hates boxes.', added)).toEqual(READ);
});

test('a habit has its time only while it is liked', () => {
  expect(catWith(TEXT, NO_CORRECTIONS).habitTimes).toEqual({
    box: ['morning'],
  });
  expect(catWith(TEXT, flipChip(NO_CORRECTIONS, LIKES_BOX)).habitTimes).toEqual(
    {}
  );
});
