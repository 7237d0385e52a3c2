// Comet, the Bengal of the rooftops.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const COMET: StreetCatKind = {
  id: 15,
  rarity: 'rare',
  look: {
    breedId: 'bengal',
    patternId: 'spotted',
    colors: [FUR.apricot, FUR.chocolate, FUR.white],
    markings: { ...plainMarkings(EYES.green), tailTip: FUR.seal },
  },
  names: { 'zh-Hant': '流星', 'zh-Hans': '流星', en: 'Comet', ja: 'すばる' },
  personality: {
    'zh-Hant': '活潑又獨立。',
    'zh-Hans': '活泼，很独立。',
    en: 'Energetic and independent.',
    ja: '活発で、クール。',
  },
  habits: {
    'zh-Hant': '喜歡高處，也喜歡暴衝。',
    'zh-Hans': '喜欢高处，也喜欢跑酷。',
    en: 'Loves high places. Loves zoomies.',
    ja: '高いところが好き。走り回るのも好き。',
  },
  story: {
    'zh-Hant': [
      '頂樓的水塔之間閃過一道金色。你還來不及許願，她就不見了。',
      '她能從街頭到街尾腳不落地。這一帶的鴿子都會讓路給她。',
      '她爬上全城最高的招牌，看了一整晚。下面每扇窗都亮著，沒有一扇是她的。',
      '今天她停在屋簷邊，量了量距離，跳到從沒去過的高度：你的肩膀。',
      '她說這裡風景最好，一路沒下來。你指著一扇亮燈的窗：那是我們家。',
    ],
    'zh-Hans': [
      '楼顶上划过一道金光。你还没来得及许愿，她就没影了。',
      '她能从街这头到那头爪不沾地。这一片的鸽子都得给她让道。',
      '她爬上钟楼尖看了一整夜。底下万家灯火，没有一盏是她的。',
      '今天她停在房檐边，估了估距离，跳上一个从没到过的高度：你的肩膀。',
      '她觉得这儿风景最好，一路没下来。你指着一盏灯说：那是咱家。',
    ],
    en: [
      'A streak of gold crosses the rooftops. It is gone before you can make a wish.',
      'She can travel the whole street without touching it. The pigeons give way to her.',
      'From the clock tower she watches the windows light up. She has counted; none is hers.',
      'Today she judges the distance and leaps to a height she has never tried: your shoulder.',
      'Best view in town, so she stays on. You point to one lit window. That one is home.',
    ],
    ja: [
      '屋根の上を金色の光が走った。願いごとをする前に、消えてしまった。',
      '通りの端から端まで、地面にふれずに行ける。ハトも道をゆずる。',
      '時計台のてっぺんで、ともる窓をひと晩数えた。自分の窓は、ひとつもなかった。',
      '今日は軒先で間合いをはかり、はじめての高さへ跳んだ。あなたの肩だ。',
      'ここがいちばんの眺めらしい。明かりをひとつ指さした。あれが、うちだよ。',
    ],
  },
  fedLine: {
    'zh-Hant': '地面的東西，味道還不錯。',
    'zh-Hans': '地面上的伙食还不赖。',
    en: 'So this is ground food. Not bad.',
    ja: '地上のごはんも、わるくないね。',
  },
  pettedLine: {
    'zh-Hant': '只降落一下下喔。',
    'zh-Hans': '我只是经停一下。',
    en: "I'm only touching down for a moment.",
    ja: 'ちょっと着陸しただけだから。',
  },
  fedAnimation: 'jump',
  pettedAnimation: 'stretch',
  idleAnimation: 'crouch',
  signature: signatureOf('oooOO'),
};
