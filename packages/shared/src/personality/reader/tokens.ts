// Folds spelling variants together and cuts text into tokens: one for each
// Latin word or number, and one for every other character.

import { sify } from 'chinese-conv';
import { stem } from 'porter2';
import { RESPELLED, UNSTEMMED } from '../vocabulary/en/wordForms';
import { once } from './once';
import { respell } from './spelling';

export interface Token {
  /** The folded form, which patterns are compared with. */
  key: string;
  written: string;
  punctuation: 'stop' | 'pause' | undefined;
}

/** Well above a field's limit; it bounds text that grows when normalized. */
const MAX_LENGTH = 1000;
const STOPS = new Set('.。!;\n');
const PAUSES = new Set(',、?()—–-|~〜♪ ');
const SMALL_KANA = 'ぁぃぅぇぉっゃゅょゎ';
const KATAKANA_TO_HIRAGANA = -0x60;

const wordForms = once(() => {
  const forms = new Map(UNSTEMMED.split(/\s+/).map(word => [word, word]));
  for (const pair of RESPELLED.split(/\s+/)) {
    const [form = '', word = ''] = pair.split(':');
    forms.set(form, forms.get(word) ?? stem(word));
  }
  return forms;
});

export const isLatin = (key: string) => key >= 'a' && key < '{';
export const isKana = (key: string) => key >= 'ぁ' && key <= 'ゖ';
export const isKatakana = (written: string) =>
  written >= 'ァ' && written <= 'ヶ';
export const isHan = (key: string) => key >= '\u3400' && key <= '\u9fff';

/** The key of one lower-case Latin word, or of one other character. */
export function keyOf(written: string): string {
  if (isLatin(written)) return wordForms().get(written) ?? stem(written);
  if (isHan(written)) return simplified(written);
  const kana = isKatakana(written)
    ? shift(written, KATAKANA_TO_HIRAGANA)
    : written;
  return SMALL_KANA.includes(kana) ? shift(kana, 1) : kana;
}

// The converter is slow when called for one character at a time.
const simplifiedSoFar = new Map<string, string>();

function simplified(character: string): string {
  let key = simplifiedSoFar.get(character);
  if (key === undefined)
    simplifiedSoFar.set(character, (key = sify(character)));
  return key;
}

const shift = (character: string, by: number) =>
  String.fromCharCode(character.charCodeAt(0) + by);

export function tokenize(text: string): Token[] {
  const tidy = text
    .normalize('NFKC')
    .slice(0, MAX_LENGTH)
    .toLowerCase()
    .replace(/\ufe0f|\u200d|\r/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/\bi['’]?m\b/g, 'i am')
    .replace(/['’](?:s|ll|d|ve|re)\b/g, '')
    .replace(/['’]/g, '')
    .replace(/([ap])\.m\b\.?/g, '$1m')
    .replace(/(\d)[:.][0-5]\d/g, '$1')
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/\.{2,}/g, ',')
    .replace(/([a-z\d])-(?=[a-z\d])/g, '$1 ')
    // Look-alikes of the long vowel mark.
    .replace(/([ァ-ヶ])[一-](?![番日緒択筋人匹度気])/g, '$1ー')
    .replace(/([ぁ-ヶ])[〜~](?=[ぁ-ヶ])/g, '$1ー')
    // Only between Chinese or Japanese words does a space stand for a comma.
    .replace(/([ -~]) /g, '$1\t')
    .replace(/ (?![ぁ-\u9fff])/g, '\t');
  // The line break closes a last sentence that has no full stop.
  return (`${tidy}\n`.match(/[a-z]+|\d+|[^\t]/gu) ?? []).map(written => ({
    key: keyOf(
      isLatin(written) && !wordForms().has(written) ? respell(written) : written
    ),
    written,
    punctuation: punctuationOf(written),
  }));
}

function punctuationOf(written: string): Token['punctuation'] {
  if (STOPS.has(written)) return 'stop';
  const code = written.codePointAt(0) ?? 0;
  const isEmoji =
    (code >= 0x2600 && code < 0x2c00) || (code >= 0x1f000 && code < 0x20000);
  return isEmoji || PAUSES.has(written) ? 'pause' : undefined;
}

/** About how much is said by a token, in Chinese characters. */
export function weightOf({ key }: Token): number {
  if (isLatin(key)) return 2;
  if (isHan(key)) return 1;
  return isKana(key) ? 0.5 : 0;
}
