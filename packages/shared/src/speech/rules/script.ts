// Tells whether a line is written in a language's own script and nothing else.

import { sify, tify } from 'chinese-conv';
import type { Language, Localized } from '../../text/language';

// These are everyday Traditional characters too, but the converter takes each
// for the Simplified form of another.
const SHARED_FORMS = /[里后占划晒杰]/g;
// Zhuyin, which people in Taiwan type for laughter.
const ZHUYIN = /[ㄅ-ㄩ]/g;

const isHan = (letters: string) => /^\p{Script=Han}+$/u.test(letters);

const FITS: Localized<(letters: string) => boolean> = {
  'zh-Hant': letters => {
    const telling = letters.replace(SHARED_FORMS, '');
    return (
      isHan(letters.replace(ZHUYIN, '')) &&
      [...telling].every(each => tify(each) === each)
    );
  },
  'zh-Hans': letters => isHan(letters) && sify(letters) === letters,
  en: letters => /^[a-zé]+$/i.test(letters),
  ja: letters =>
    /^[\p{Script=Han}ぁ-ヿ]+$/u.test(letters) && /[ぁ-ヺ]/.test(letters),
};

export function isInScript(line: string, language: Language): boolean {
  return FITS[language](line.replace(/\P{L}/gu, ''));
}
