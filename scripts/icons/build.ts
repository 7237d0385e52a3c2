// Writes the paths of the icons that the app uses: ours, and those taken from
// Pixelarticons (MIT, Gerrit Halfmann).

import { fromGrid } from '@pawchime/shared/pixels/image';
import { tracePaths } from '@pawchime/shared/pixels/paths';
import { readFileSync, writeFileSync } from 'node:fs';
import { DRAWN_ICONS } from './drawn';

const TAKEN =
  `alarm-clock archive battery-full battery-low battery-medium bell bell-off bell-ring
  book-open box check chevron-down chevron-left chevron-right chevron-up circle-info clock close
  cpu door-closed download eraser fish flag flip-horizontal-2 gift grid-3x3 hand heart home
  lock map-pin moon move music pause pencil play plus redo reload repeat settings-cog
  shield smartphone snowflake sofa stop store sun thermometer trash undo upload users
  volume-2 volume-x warning-diamond watch zoom-in zoom-out arrows-horizontal`.split(
    /\s+/
  );

function takenPath(name: string): string {
  const svg = readFileSync(
    `node_modules/pixelarticons/svg/${name}.svg`,
    'utf8'
  );
  return [...svg.matchAll(/ d="([^"]+)"/g)].map(match => match[1]).join('');
}

function drawnPath(grid: string): string {
  const paths = tracePaths(fromGrid(grid, { '#': '#000000' }));
  return paths
    .map(({ d }) => d.replace(/\d+/g, cells => String(2 * Number(cells))))
    .join('');
}

const icons = Object.fromEntries([
  ...TAKEN.map(name => [name, takenPath(name)]),
  ...Object.entries(DRAWN_ICONS).map(([name, grid]) => [name, drawnPath(grid)]),
]);

writeFileSync(
  'packages/mobile/src/assets/icons.json',
  `${JSON.stringify(icons, null, 2)}\n`
);
