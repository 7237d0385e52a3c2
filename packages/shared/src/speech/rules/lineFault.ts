// The rules that every line in a speech bubble keeps, whoever wrote it.

import type { Language } from '../../text/language';
import { MAX_SPEECH_LENGTH, visibleLength } from '../../text/length';
import {
  BARRED_FOR_ALL,
  BARRED_FOR_ANGELS,
  BARRED_WORDS,
  type BarredSubject,
} from './barredWords';
import { isInScript } from './script';

export type LineFault =
  'blank' | 'tooLong' | 'link' | 'symbol' | 'wrongScript' | BarredSubject;

interface Speaker {
  language: Language;
  isAngel: boolean;
}

/** A web address, a mail address or a phone number. */
const LINK = /:\/\/|@|[a-z\d]\.[a-z]{2}|\d(?:[ -]?\d){6}/i;
/** Emoji, markup, line breaks and invisible characters. */
const NOT_PROSE =
  /[^\p{L}\p{Nd} \u3000.,!?:;'"()%‘’“”…—–~。，、！？：；（）「」『』《》・～〜-]/u;

/** The first rule that the line breaks, or null when it may be said. */
export function lineFault(
  line: string,
  { language, isAngel }: Speaker
): LineFault | null {
  if (line.trim() === '') return 'blank';
  if (visibleLength(line) > MAX_SPEECH_LENGTH) return 'tooLong';
  const plain = line.normalize('NFKC');
  if (LINK.test(plain)) return 'link';
  if (NOT_PROSE.test(line)) return 'symbol';
  if (!isInScript(line, language)) return 'wrongScript';

  const barred = [...BARRED_FOR_ALL, ...(isAngel ? BARRED_FOR_ANGELS : [])];
  return barred.find(subject => touches(plain, subject, language)) ?? null;
}

function touches(
  line: string,
  subject: BarredSubject,
  language: Language
): boolean {
  const entries = BARRED_WORDS[language][subject].split(/,\s*/);
  if (language !== 'en') return entries.some(entry => line.includes(entry));

  const words = entries.join('|').replaceAll('*', '\\w*');
  return new RegExp(`\\b(?:${words})\\b`, 'i').test(
    line.replaceAll('’', "'").replace(/ +/g, ' ')
  );
}
