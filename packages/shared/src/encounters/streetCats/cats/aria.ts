// Aria, the Siamese who knows half of every song.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const ARIA: StreetCatKind = {
  id: 9,
  rarity: 'uncommon',
  look: {
    breedId: 'siamese',
    patternId: 'pointed',
    colors: [FUR.ivory, FUR.seal, FUR.white],
    markings: plainMarkings(EYES.blue),
  },
  names: { 'zh-Hant': '歌后', 'zh-Hans': '小喇叭', en: 'Aria', ja: 'こぶし' },
  personality: {
    'zh-Hant': '愛叫又黏人。',
    'zh-Hans': '爱叫，很黏人。',
    en: 'Talkative and affectionate.',
    ja: 'おしゃべりで、甘えん坊。',
  },
  habits: {
    'zh-Hant': '喜歡看窗外。',
    'zh-Hans': '喜欢看窗外。',
    en: 'Loves looking out of the window.',
    ja: '窓の外を見るのが好き。',
  },
  story: {
    'zh-Hant': [
      '垃圾車的音樂一響，圍牆上就有一隻暹羅貓跟著唱。整整高了半音。',
      '她是在鋼琴教室的窗外學的。每次一開口，窗戶就關上了。',
      '所以她每首歌都只會前半段，唱到一半就停下來，舔舔手，假裝是故意的。',
      '今天她停下來的時候，你把後半段哼完了。她的眼睛睜得好圓。',
      '你們一路合唱回家。這一次，她坐在窗戶的裡面。',
    ],
    'zh-Hans': [
      '广场舞的音乐一起，墙头就有只暹罗猫跟着唱。没一句在调上。',
      '她是在琴行窗外偷学的。每回刚一亮嗓，窗户就关上了。',
      '所以每首歌她都只会半首。唱到一半就低头舔爪，装作是故意的。',
      '今天她停下的时候，你把后半首哼完了。她的眼睛瞪得溜圆。',
      '你俩一路对唱着回了家。这一回，她坐在窗户里头。',
    ],
    en: [
      'A Siamese on a wall is singing along with a piano. She is confidently sharp.',
      'She studies outside the music school. Whenever she joins in, somebody shuts the window.',
      'So she knows only the first half of every song. She stops and washes, as if she meant to.',
      'Today, when she stops, you hum the rest. Her eyes go perfectly round.',
      'You sing a duet all the way home. This time she sits on the inside of the window.',
    ],
    ja: [
      '夕方のチャイムに合わせて、塀の上でシャム猫が歌っている。半音高い。',
      '歌はピアノ教室の窓の外で覚えた。声を出すと、いつも窓を閉められる。',
      'だからどの曲も前半しか知らない。途中でやめて、わざとのように顔を洗う。',
      '今日は続きをあなたがハミングした。こぶしの目が、まんまるになった。',
      'デュエットしながら家に帰った。今度の席は、窓の内側だ。',
    ],
  },
  fedLine: {
    'zh-Hant': '潤過喉了，來點歌吧。',
    'zh-Hans': '嗓子润好了，点歌吧。',
    en: 'Good for the voice. Any requests?',
    ja: 'のどが潤ったわ。リクエストは？',
  },
  pettedLine: {
    'zh-Hant': '謝謝，謝謝後面的朋友。',
    'zh-Hans': '谢谢，谢谢这位热心观众。',
    en: "Thank you. You've been a lovely hand.",
    ja: 'ありがとう、二階席もありがとう。',
  },
  fedAnimation: 'meow',
  pettedAnimation: 'rub',
  idleAnimation: 'meow',
  signature: signatureOf('o ooO'),
};
