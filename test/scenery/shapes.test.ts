import {
  createImage,
  fromGrid,
  type PixelImage,
} from '@pawchime/shared/pixels/image';
import {
  box,
  ellipse,
  line,
  outline,
  rect,
} from '@pawchime/shared/pixels/shapes';

const A = '#112233';
const B = '#ffeedd';

const CASES: [string, (image: PixelImage) => void, string][] = [
  [
    'a rectangle, clipped without wrapping',
    image => rect(image, 3, -1, 9, 3, A),
    '...aa ...aa ..... .....',
  ],
  [
    'a rounded box',
    image => box(image, 0, 0, 5, 4, A, B, 1),
    '.bbb. baaab baaab .bbb.',
  ],
  [
    'an ellipse',
    image => ellipse(image, 0, 0, 4, 4, A),
    '.aa.. aaaa. aaaa. .aa..',
  ],
  [
    'a line with both ends',
    image => line(image, 3, 0, 0, 3, A),
    '...a. ..a.. .a... a....',
  ],
  [
    'an outline',
    image => {
      rect(image, 1, 1, 2, 1, A);
      outline(image, B);
    },
    '.bb.. baab. .bb.. .....',
  ],
];

it.each(CASES)('draws %s', (_, draw, rows) => {
  const image = createImage(5, 4);
  draw(image);
  expect(image).toEqual(fromGrid(rows.replaceAll(' ', '\n'), { a: A, b: B }));
});
