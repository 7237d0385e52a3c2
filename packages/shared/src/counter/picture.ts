// A home-made step counter: an ESP32 board, antenna up and USB socket down.

import { fromGrid } from '../pixels/image';
import { PALETTE } from '../pixels/palette';

const { amber, cream, ink, leaf, rose } = PALETTE;

export const COUNTER_PICTURE = fromGrid(
  `
  .oooooooooooooo.
  ollkkkkkkkkkkllo
  olgkaaakaaakkggo
  ogakakakakakkago
  oggkakaaakaakggo
  ogakkkkkkkkkkago
  oggkwwwwwwwskggo
  ogakwssssssdkago
  oggkwsddddsdkggo
  ogakwssssssdkago
  oggkwsddsssdkggo
  ogakwssssssdkago
  oggksdddddddkggo
  ogakkkkkkkkkkago
  oggggggglggggggo
  ogagprgglkkkgago
  ogggrrgggkkkgggo
  ogagggllgkkkgago
  oggggggggggggggo
  oggggdssssdggggo
  .oooodssssdoooo.
  .....dkkkkd.....
  `,
  {
    o: leaf[0],
    g: leaf[1],
    l: leaf[2],
    a: amber[3],
    k: ink[1],
    d: ink[4],
    s: ink[5],
    w: cream[4],
    r: rose[2],
    p: rose[4],
  }
);
