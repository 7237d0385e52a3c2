// Markings and the halo hold from frame to frame, on the cat's own sides.

import { ANIMATION_IDS } from '@pawchime/shared/cats/animationIds';
import { HALO } from '@pawchime/shared/cats/art/halo';
import { catClip } from '@pawchime/shared/cats/catClip';
import { BREED_IDS, type Markings } from '@pawchime/shared/cats/look';
import { ANIMATIONS } from '@pawchime/shared/cats/poses/animations';
import { LEG_IDS, type Pose } from '@pawchime/shared/cats/poses/pose';
import {
  bottomOf,
  catWith,
  differences,
  FACINGS,
  firstFrame,
  middleOf,
  painted,
  pointsOf,
  topOf,
} from './appearances';

const BLUE = '#3366cc';
const GREEN = '#33cc66';

const hasOpenEyes = ({ head }: Pose) =>
  head.view !== 'back' && (head.eyes ?? 'wide') === 'wide';
const hasTail = (pose: Pose) => pose.tail !== undefined;

const SHOWN_WHEN: [Partial<Markings>, (pose: Pose) => boolean][] = [
  [{ notchedEar: 'left' }, () => true],
  [{ notchedEar: 'right' }, () => true],
  [{ leftEye: BLUE }, hasOpenEyes],
  [{ rightEye: BLUE }, hasOpenEyes],
  [{ muzzle: BLUE }, pose => pose.head.view !== 'back'],
  [
    { chest: BLUE },
    pose =>
      ['sitting', 'approaching', 'sittingSideways', 'bellyUp'].includes(
        pose.body?.id ?? ''
      ),
  ],
  [{ tailTip: BLUE }, hasTail],
  [{ tail: 'kinked' }, hasTail],
  [{ tail: 'short' }, hasTail],
  ...LEG_IDS.map((leg): (typeof SHOWN_WHEN)[number] => [
    { [`${leg}Paw`]: BLUE },
    pose => (pose[leg]?.depth ?? 'far') !== 'far',
  ]),
];

test.each(BREED_IDS)(
  'a %s shows each marking in every frame that shows the part',
  breedId => {
    const lost = ANIMATION_IDS.flatMap(animation => {
      const plain = catClip(catWith({ breedId }), animation).frames;
      return SHOWN_WHEN.filter(([marking, isShown]) => {
        const marked = catClip(catWith({ breedId }, marking), animation).frames;
        return ANIMATIONS[animation].poses.some(
          (pose, index) =>
            isShown(pose) &&
            differences(plain[index]!, marked[index]!).length === 0
        );
      }).map(([marking]) => `${animation}: ${Object.entries(marking)}`);
    });
    expect(lost).toEqual([]);
  }
);

describe.each(FACINGS)('facing %s', facing => {
  const placeOf = (marking: Partial<Markings>, animation: 'sit' | 'walkAway') =>
    middleOf(
      differences(
        firstFrame(catWith(), animation, facing),
        firstFrame(catWith({}, marking), animation, facing)
      )
    );

  test.each<[Partial<Markings>, Partial<Markings>]>([
    [{ leftEye: BLUE }, { rightEye: BLUE }],
    [{ notchedEar: 'left' }, { notchedEar: 'right' }],
    [{ frontLeftPaw: BLUE }, { frontRightPaw: BLUE }],
    [{ backLeftPaw: BLUE }, { backRightPaw: BLUE }],
  ])('%j is on the right of a picture from the front', (left, right) => {
    expect(placeOf(left, 'sit')).toBeGreaterThan(placeOf(right, 'sit'));
  });

  test('the left ear and paw are on the left from behind', () => {
    expect(placeOf({ notchedEar: 'left' }, 'walkAway')).toBeLessThan(
      placeOf({ notchedEar: 'right' }, 'walkAway')
    );
    expect(placeOf({ backLeftPaw: BLUE }, 'walkAway')).toBeLessThan(
      placeOf({ backRightPaw: BLUE }, 'walkAway')
    );
  });

  test('a walking cat shows more of the paw on the side it turns to us', () => {
    const { frames } = catClip(
      catWith({}, { frontLeftPaw: BLUE, frontRightPaw: GREEN }),
      'walk',
      facing
    );
    const area = (hex: string) =>
      frames.flatMap(frame => pointsOf(frame, hex)).length;
    const [near, far] = facing === 'left' ? [BLUE, GREEN] : [GREEN, BLUE];
    expect(area(near)).toBeGreaterThan(area(far));
    expect(area(far)).toBeGreaterThan(0);
  });

  test("a calico's face patches stay on their sides", () => {
    const frame = firstFrame(
      catWith({ patternId: 'calico', colors: ['#fffaf0', BLUE, GREEN] }),
      'sit',
      facing
    );
    const onHead = (hex: string) =>
      pointsOf(frame, hex).filter(({ y }) => y < 16);
    expect(middleOf(onHead(BLUE))).toBeLessThan(middleOf(onHead(GREEN)));
  });
});

test.each(BREED_IDS)(
  'a %s wears the whole halo over its head in every frame',
  breedId => {
    const haloArea = painted(HALO).length;
    const faulty = ANIMATION_IDS.filter(animation => {
      const cat = catWith(
        { breedId, colors: [GREEN, GREEN, GREEN] },
        { muzzle: BLUE }
      );
      const angel = catClip({ ...cat, isAngel: true }, animation).frames;
      return catClip(cat, animation).frames.some((frame, index) => {
        const halo = differences(frame, angel[index]!);
        const muzzle = pointsOf(frame, BLUE);
        const gap = topOf(muzzle) - bottomOf(halo);
        const isOverHead =
          Math.abs(middleOf(halo) - middleOf(muzzle)) <= 3 &&
          gap >= 9 &&
          gap <= 10;
        return halo.length !== haloArea || (muzzle.length > 0 && !isOverHead);
      });
    });
    expect(faulty).toEqual([]);
  }
);
