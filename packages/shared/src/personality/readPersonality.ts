// Reads what a keeper wrote about a cat, in Chinese, English, Japanese or a
// mix, with word lists and a few rules of grammar. See docs/personality.md.

import { findVerdicts } from './reader/attitudes';
import { findClaims, type Claim } from './reader/claims';
import { inContext } from './reader/context';
import { findCues } from './reader/cues';
import { hasJapanese } from './reader/lexicons';
import { applyNegations } from './reader/negation';
import { orientSigns } from './reader/signs';
import { findBackground, findStandings } from './reader/standing';
import { findRoutines, type Routine } from './reader/times';
import { tokenize } from './reader/tokens';
import { DAY_PARTS, INTERESTS, TRAITS, type Personality } from './types';

export interface Description {
  personality: string;
  habits: string;
}

export function readPersonality({
  personality,
  habits,
}: Description): Personality {
  const texts = [personality, habits].map(tokenize);
  const amidJapanese = texts.some(hasJapanese);
  const fields = texts.map(tokens =>
    applyNegations(orientSigns(findCues(tokens, amidJapanese)))
  );
  const background = findBackground(fields.flat());

  const claims: Claim[] = [];
  const routines: Routine[] = [];
  for (const cues of fields) {
    const verdicts = findVerdicts(cues);
    const standings = findStandings(cues, verdicts, background);
    const timed = findRoutines(cues, standings);
    claims.push(...findClaims(inContext(cues, timed), verdicts, standings));
    routines.push(...timed);
  }
  return summarize(claims, routines);
}

function summarize(claims: Claim[], routines: Routine[]): Personality {
  // The strongest claims vote. A tie says nothing, as one side may be misread.
  const leaning = (about: Claim['about']) => {
    const rivals = claims.filter(claim => claim.about === about);
    const strongest = Math.max(...rivals.map(claim => claim.strength));
    return rivals
      .filter(claim => claim.strength === strongest)
      .reduce((sum, claim) => sum + (claim.positive ? 1 : -1), 0);
  };
  const partsWhen = (holds: (routine: Routine) => boolean) =>
    DAY_PARTS.filter(part =>
      routines.some(routine => routine.parts.includes(part) && holds(routine))
    );

  const result: Personality = {
    traits: {},
    likes: INTERESTS.filter(each => leaning(each) > 0),
    dislikes: INTERESTS.filter(each => leaning(each) < 0),
    activeAt: partsWhen(routine => routine.active),
    habitTimes: {},
  };
  for (const trait of TRAITS) {
    const votes = leaning(trait);
    if (votes !== 0) result.traits[trait] = votes > 0 ? 'high' : 'low';
  }
  for (const interest of result.likes) {
    const parts = partsWhen(routine => routine.interests.includes(interest));
    if (parts.length > 0) result.habitTimes[interest] = parts;
  }
  return result;
}
