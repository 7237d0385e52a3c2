// Compiles word lists into patterns, indexed by the token they start with.

import type { Entry, Meaning } from '../vocabulary/entries';
import { keyOf } from './tokens';

/** Room for filler words and negations. */
export const SPACE = 0;
/** Room for a few words of any kind. */
export const GAP = 1;
export const CLAUSE_END = 2;

export interface Group {
  options: Step[][];
  rule: 'required' | 'optional' | 'forbidden';
}

/** A string is a token's key. */
export type Step =
  string | Group | typeof SPACE | typeof GAP | typeof CLAUSE_END;

export interface Pattern {
  steps: Step[];
  meaning: Meaning;
  opensClause: boolean;
}

export type Lexicon = ReadonlyMap<string, readonly Pattern[]>;

const SYMBOL = /[a-z]+|\d+| *~ *|\s*[,\n]\s*| ?!\(| ?\$|[^]/gu;

export function compile(entries: readonly Entry[]): Lexicon {
  const lexicon = new Map<string, Pattern[]>();
  const keys = new Map<string, string>();
  for (const { meaning, patterns } of entries) {
    for (const steps of parse(patterns, keys)) {
      const opensClause = steps[0] === '^';
      if (opensClause) steps.shift();
      index(lexicon, { steps, meaning, opensClause });
    }
  }
  return lexicon;
}

/** A leading group is spread out, so that every pattern starts with a key. */
function index(lexicon: Map<string, Pattern[]>, pattern: Pattern): void {
  const { steps, meaning, opensClause } = pattern;
  const first = steps[0];
  if (first === undefined) return;
  if (typeof first === 'string') {
    const known = lexicon.get(first);
    if (known) known.push(pattern);
    else lexicon.set(first, [pattern]);
    return;
  }
  const rest = steps.slice(1);
  if (typeof first === 'number' || first.rule === 'optional') {
    index(lexicon, { steps: rest, meaning, opensClause });
  }
  if (typeof first === 'number') return;
  for (const option of first.options) {
    index(lexicon, { steps: option.concat(rest), meaning, opensClause });
  }
}

function parse(source: string, keys: Map<string, string>): Step[][] {
  const symbols = source.trim().match(SYMBOL) ?? [];
  let at = 0;

  function key(symbol: string): string {
    let known = keys.get(symbol);
    if (known === undefined) keys.set(symbol, (known = keyOf(symbol)));
    return known;
  }

  function group(forbidden: boolean): Group {
    const options = alternatives(true);
    if (forbidden) return { options, rule: 'forbidden' };
    if (symbols[at] !== '?') return { options, rule: 'required' };
    at++;
    return { options, rule: 'optional' };
  }

  function alternatives(nested: boolean): Step[][] {
    let steps: Step[] = [];
    const options = [steps];
    for (let symbol; (symbol = symbols[at++]) !== undefined;) {
      const sign = symbol.trim();
      if (sign === ')') break;
      if (symbol === ' ') steps.push(SPACE);
      else if (sign === '(' || sign === '!(') steps.push(group(sign === '!('));
      else if (sign === '~') steps.push(GAP);
      else if (sign === '$') steps.push(CLAUSE_END);
      else if (sign === '?') {
        steps.push({ options: [steps.splice(-1)], rule: 'optional' });
      } else if (sign === '|' || sign === ',' || (sign === '' && !nested)) {
        options.push((steps = []));
      } else if (sign !== '') steps.push(key(sign));
    }
    if (nested === at > symbols.length) {
      const near = symbols.slice(Math.max(0, at - 20), at).join('');
      throw new Error(`Unbalanced brackets in a word list, near "${near}"`);
    }
    return options;
  }

  return alternatives(false);
}
