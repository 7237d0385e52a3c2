// Checks every canned line in every language.

import { INTERESTS, type Interest } from '@pawchime/shared/personality/types';
import { REMEMBERED_LINES } from '@pawchime/shared/speech/chooseLine';
import { LINE_BOOKS } from '@pawchime/shared/speech/lines/lineBooks';
import { lineFault } from '@pawchime/shared/speech/rules/lineFault';
import { LANGUAGES } from '@pawchime/shared/text/language';
import { sify } from 'chinese-conv';
import { linesIn } from './linesIn';

const INTEREST_WORDS: Record<Interest, RegExp> = {
  box: /\bbox|cardboard|(?<!冰)箱|段ボール/i,
  tree: /cat tree|ceiling|heights|天花板|高[處处]|天井|高いところ/i,
  bed: /\bbed\b|[貓猫的][窩窝]|ベッド/i,
  window: /window|[窗窓]/i,
  sun: /\bsun(?!k)|[陽阳]|ひなた|おひさま/i,
  heater: /\bheater|暖[爐气]|ストーブ|こたつ/i,
  sofa: /sofa|couch|沙[發发]|ソファ/i,
  toy: /\btoy|玩具|逗[貓猫]棒|おもちゃ|じゃらし/i,
  scratcher: /scratch|抓板|爪とぎ/i,
  water: /water|水/i,
  plant: /\bplant\b|\bleaf|[葉叶]|(?<!皮)草/i,
  pushing: /topple|\bknock|推(?!し)|桌[邊边]|落と/i,
  wrestling: /wrestl|tussle|打架|摔[角跤]|过两招|勝負/i,
  zoomies: /\bzoom|暴衝|跑酷|運動会/i,
  grooming: /groom|\bwash|\bbath|[理舔]毛|毛づくろい/i,
  kneading: /knead|踏踏|踩奶|ふみふみ/i,
  petting: /\bpet\b|\bstroke|chin rub|摸(?!鱼)|なで/i,
};

describe.each(LANGUAGES)('the lines in %s', language => {
  const book = LINE_BOOKS[language];
  const lines = linesIn(book);
  const faults = (some: string[], isAngel: boolean) =>
    some.flatMap(line => {
      const fault = lineFault(line, { language, isAngel });
      return fault ? [`${fault}: ${line}`] : [];
    });

  it('number at least 320, with none twice', () => {
    expect(lines.length).toBeGreaterThanOrEqual(320);
    expect(lines.filter((line, at) => lines.indexOf(line) !== at)).toEqual([]);
  });

  it("keep the rules that a model's lines must keep", () => {
    expect(faults(lines, false)).toEqual([]);
  });

  it("keep an angel's rules, but for the hunger jokes", () => {
    const { peckish, ...rest } = book;
    expect(faults(linesIn(rest), true)).toEqual([]);
  });

  it('leave a general line free however many are remembered', () => {
    expect(book.general.length).toBeGreaterThan(REMEMBERED_LINES);
  });

  it.each(INTERESTS)('name %s only under its own cue', interest => {
    const own = linesIn(book.interests[interest]);
    const naming = lines.filter(line => INTEREST_WORDS[interest].test(line));
    expect(naming).not.toEqual([]);
    expect(naming.filter(line => !own.includes(line))).toEqual([]);
  });
});

it('has no Simplified line that is a Traditional one converted', () => {
  const converted = new Set(linesIn(LINE_BOOKS['zh-Hant']).map(sify));
  expect(
    linesIn(LINE_BOOKS['zh-Hans']).filter(line => converted.has(line))
  ).toEqual([]);
});
