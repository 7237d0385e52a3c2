// Turns cues and verdicts into claims about the cat, each with a strength
// that settles which of two opposite claims is believed.

import type { Interest, Trait } from '../types';
import type { Topic } from '../vocabulary/entries';
import { isMereUse, type Verdict } from './attitudes';
import { endsThePast } from './changes';
import { cuesUntil, endsClause, endsSentence } from './clauses';
import type { Cue } from './cues';
import type { Standing } from './standing';

export interface Claim {
  about: Trait | Interest;
  /** A high trait, or a liked interest. */
  positive: boolean;
  strength: number;
}

const IMPLIED = 1;
const STATED = 3;
const PRESENT_FACTOR = 10;
const MAX_UNKNOWN = 4;

const TRAIT_OF_TOPIC: Record<Topic, Trait> = {
  cats: 'catSociability',
  people: 'affection',
  strangers: 'boldness',
  closeness: 'affection',
  solitude: 'affection',
  food: 'appetite',
  exercise: 'energy',
  talking: 'voice',
};

/** "Doesn't bite people" says nothing of affection. */
const NEEDS_FEELING = new Set<Topic>([
  'people',
  'strangers',
  'food',
  'solitude',
]);

export function findClaims(
  cues: readonly Cue[],
  verdicts: readonly Verdict[],
  standings: readonly Standing[]
): Claim[] {
  const verdictsOn = cues.map((): Verdict[] => []);
  for (const verdict of verdicts) verdictsOn[verdict.object]?.push(verdict);

  const claims: Claim[] = [];
  let bygone: Claim[] = [];
  const add = (claim: Claim | undefined, at: number) => {
    if (!claim) return;
    if (standings[at] === 'present') {
      const strength =
        claim.strength * PRESENT_FACTOR + Number(isRevision(cues, at));
      claims.push({ ...claim, strength });
      return;
    }
    bygone.push(claim);
    if (standings[at] === 'past') claims.push(claim);
  };

  cues.forEach((cue, at) => {
    if (endsThePast(cues, at, verdicts, standings)) {
      const ended = bygone;
      bygone = [];
      ended.forEach(claim => add({ ...claim, positive: !claim.positive }, at));
    }
    const all = verdictsOn[at] ?? [];
    const felt = all.filter(each => !isMereUse(each));
    if (felt.length === 0) add(claimOfMention(cue, all.length > 0), at);
    for (const each of felt) {
      if (!isFarFetched(cues, each))
        add(claimOfVerdict(cue, each), each.source);
    }
  });
  return claims;
}

/** What follows "but" or "now" is the writer's last word. */
const isRevision = (cues: readonly Cue[], at: number) =>
  cuesUntil(endsSentence, cues, at, -1).some(({ meaning }) =>
    ['contrast', 'now'].includes(meaning.kind)
  );

/** With so much unknown text between them, a refusal may be of something else. */
function isFarFetched(
  cues: readonly Cue[],
  { source, object, favourable }: Verdict
): boolean {
  const between = cues.slice(
    Math.min(source, object) + 1,
    Math.max(source, object) + 1
  );
  const unknown = between.reduce((sum, cue) => sum + cue.distance, 0);
  return !favourable && !between.some(endsClause) && unknown > MAX_UNKNOWN;
}

function claimOfMention(
  { meaning, negated, doubt }: Cue,
  isUsed: boolean
): Claim | undefined {
  const isBareThing =
    meaning.kind === 'interest' && meaning.form === 'thing' && !isUsed;
  if (doubt === 'strong' || (doubt && isBareThing)) return undefined;
  if (meaning.kind === 'trait') {
    const positive = (meaning.level === 'high') !== negated;
    return { about: meaning.trait, positive, strength: STATED };
  }
  if (meaning.kind === 'shunned' && !negated) {
    return { about: meaning.interest, positive: false, strength: STATED };
  }
  if (meaning.kind === 'interest' && (isUsed || meaning.form !== 'hint')) {
    return { about: meaning.interest, positive: true, strength: IMPLIED };
  }
  return undefined;
}

function claimOfVerdict(cue: Cue, verdict: Verdict): Claim | undefined {
  const { meaning } = cue;
  const { favourable } = verdict;
  switch (meaning.kind) {
    case 'interest':
      return {
        about: meaning.interest,
        positive: favourable,
        strength: STATED,
      };
    case 'trait':
      return claimOfMention(
        { ...cue, negated: cue.negated === favourable },
        false
      );
    case 'topic':
      return claimOfTopic(meaning.topic, verdict);
    case 'otherCat':
      return verdict.attitude === 'use'
        ? undefined
        : claimOfTopic('cats', verdict);
    default:
      return undefined;
  }
}

function claimOfTopic(
  topic: Topic,
  { attitude, favourable }: Verdict
): Claim | undefined {
  const fears = attitude === 'fear';
  if (attitude === 'use' && NEEDS_FEELING.has(topic)) return undefined;
  return {
    about: topic === 'people' && fears ? 'boldness' : TRAIT_OF_TOPIC[topic],
    positive: favourable !== (topic === 'solitude'),
    strength: topic === 'cats' ? STATED : IMPLIED,
  };
}
