// Chooses the word lists for each token. Chinese and Japanese share
// characters, so the kana around a character decide which list reads it.

import { CHINESE } from '../vocabulary/zh/chinese';
import { ENGLISH } from '../vocabulary/en/english';
import { JAPANESE } from '../vocabulary/ja/japanese';
import { SYMBOLS } from '../vocabulary/symbols';
import { once } from './once';
import { compile, type Node } from './patterns';
import { isHan, isKana, isLatin, type Token } from './tokens';

const english = once(() => compile(ENGLISH));
const chinese = once(() => compile(CHINESE));
const japanese = once(() => compile(JAPANESE));
const symbols = once(() => compile(SYMBOLS));

export interface Source {
  lexicon: Node;
  /** The less likely language may not claim a lone character. */
  shortest: number;
}

const ONLY_CHINESE = '很欢它她这们吗厌怕黏是';

/** Chinese writers borrow の, so it proves nothing. */
const isJapanese = ({ key }: Token) => isKana(key) && key !== 'の';

export const hasJapanese = (tokens: readonly Token[]) =>
  tokens.some(isJapanese);

export function sourcesByToken(
  tokens: readonly Token[],
  amidJapanese: boolean
): Source[][] {
  const byToken: Source[][] = [];
  for (let end = 1; end <= tokens.length; end++) {
    if (!tokens[end - 1]?.punctuation && end < tokens.length) continue;
    const sources = sourcesFor(tokens.slice(byToken.length, end), amidJapanese);
    while (byToken.length < end) byToken.push(sources);
  }
  return byToken;
}

/** The word lists for a stretch of text between two punctuation marks. */
function sourcesFor(phrase: readonly Token[], amidJapanese: boolean): Source[] {
  const sources = [{ lexicon: symbols(), shortest: 1 }];
  if (hasJapanese(phrase)) {
    sources.push({ lexicon: japanese(), shortest: 1 });
    if (phrase.some(({ key }) => ONLY_CHINESE.includes(key))) {
      sources.push({ lexicon: chinese(), shortest: 1 });
    }
  } else if (phrase.some(({ key }) => isHan(key))) {
    const [likely, other] = amidJapanese
      ? [japanese(), chinese()]
      : [chinese(), japanese()];
    sources.push(
      { lexicon: likely, shortest: 1 },
      { lexicon: other, shortest: amidJapanese ? 1 : 2 }
    );
  }
  if (phrase.some(({ key }) => isLatin(key))) {
    sources.push({ lexicon: english(), shortest: 1 });
  }
  return sources;
}
