// Runs the furnished sample room for each line of a file, and prints the
// seconds that each cat spent on each interest, asleep and sprawled.

import { readPersonality } from '@pawchime/shared/personality/readPersonality';
import { PASTIMES, timeSpent } from '@pawchime/shared/room/timeSpent';
import { zoneOffset } from '@pawchime/shared/time/localTime';
import { z } from 'zod';
import { FURNISHED_ROOM } from '../samples/furnishedRoom';
import { readJsonLines, runCommand } from './jsonLines';

const MOST_HOURS = 366 * 24;

function isTimeZone(name: string): boolean {
  try {
    zoneOffset(0, name);
    return true;
  } catch {
    return false;
  }
}

const runSchema = z.object({
  seed: z.int(),
  start: z.iso.datetime({ offset: true }),
  timeZone: z.string().refine(isTimeZone, 'Unknown time zone'),
  hours: z.number().min(0).max(MOST_HOURS),
  cats: z.array(
    z.object({
      name: z.string(),
      personality: z.string().default(''),
      habits: z.string().default(''),
    })
  ),
});

function simulate({
  seed,
  start,
  timeZone,
  hours,
  cats,
}: z.infer<typeof runSchema>) {
  // Names can repeat, so a cat's place in the list is its id.
  const roomCats = cats.map((cat, index) => ({
    id: String(index),
    name: cat.name,
    personality: readPersonality(cat),
  }));
  const secondsOf = timeSpent(
    {
      seed,
      at: Date.parse(start),
      timeZone,
      cats: roomCats,
      items: FURNISHED_ROOM,
    },
    hours
  );
  return {
    cats: roomCats.map(({ id, name }) => ({
      name,
      seconds: Object.fromEntries(
        PASTIMES.map(pastime => [pastime, secondsOf(id, pastime)])
      ),
    })),
  };
}

runCommand(files => {
  if (files.length === 0) throw new Error('Usage: npm run -s simulate -- FILE');
  for (const run of files.flatMap(file => readJsonLines(file, runSchema))) {
    console.log(JSON.stringify(simulate(run)));
  }
});
