// Pebble, the shy tabby whom nobody has seen whole.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const PEBBLE: StreetCatKind = {
  id: 3,
  rarity: 'common',
  look: {
    breedId: 'mixed',
    patternId: 'mackerel',
    colors: [FUR.sand, FUR.chocolate, FUR.white],
    markings: { ...plainMarkings(EYES.green), notchedEar: 'left' },
  },
  names: {
    'zh-Hant': '小石頭',
    'zh-Hans': '石子儿',
    en: 'Pebble',
    ja: 'こいし',
  },
  personality: {
    'zh-Hant': '膽小又安靜。',
    'zh-Hans': '胆小，很安静。',
    en: 'Timid and quiet.',
    ja: '臆病で、無口。',
  },
  habits: {
    'zh-Hant': '喜歡貓窩。',
    'zh-Hans': '喜欢猫窝。',
    en: 'Loves her cat bed.',
    ja: '猫ベッドが好き。',
  },
  story: {
    'zh-Hant': [
      '機車底下有一顆石頭。你一看，石頭就把耳朵收了起來。',
      '她的耳朵缺了一角。整條巷子都餵過她，卻沒人看過她的尾巴。',
      '你學會背對著她坐。過了很久，背後多了一小團溫度。',
      '午後雷陣雨，機車全騎走了。她看了一圈，衝進你的傘下。',
      '你撐著傘慢慢走，她一步也沒離開那個圓。到家時，雨早就停了。',
    ],
    'zh-Hans': [
      '小区车棚底下有块石头。你一瞧，石头把耳朵收了回去。',
      '她耳朵缺个小角。整栋楼都喂过她，可谁也没见过她的全貌。',
      '你学会了背对着她坐。过了好久，后腰贴上来一小团热乎气。',
      '下暴雨，车棚漏了。她四下看了看，一头扎进你的伞底下。',
      '你举着伞慢慢走，她一步没出那个圈。到家才发现，雨早停了。',
    ],
    en: [
      'There is a stone under a parked van. When you look, the stone folds its ears.',
      'The whole street leaves food for her. Nobody has ever seen all of her at once.',
      'You learn to sit with your back turned. After a long while, something warm leans on it.',
      'A downpour, and the van drives off. She looks around, then bolts under your umbrella.',
      'You walk slowly and she keeps inside the circle. At home, you notice the rain quit long ago.',
    ],
    ja: [
      '軽トラの下に石ころがひとつ。目を向けると、石ころは耳をふせた。',
      '耳はさくらの形。町内みんながごはんをあげるのに、全身を見た人はいない。',
      '背中を向けてすわってみた。ずいぶんたって、腰のあたりがあたたかくなった。',
      '夕立の中、軽トラが行ってしまった。こいしは迷って、あなたの傘に飛びこんだ。',
      '傘の丸から一歩も出ずに、家までついてきた。雨はとっくにやんでいた。',
    ],
  },
  fedLine: {
    'zh-Hant': '……你轉過去，我才要吃。',
    'zh-Hans': '……你别看，我就吃。',
    en: "...Look away and I'll eat it.",
    ja: '……あっち向いてて。食べるから。',
  },
  pettedLine: {
    'zh-Hant': '……原來手是暖的。',
    'zh-Hans': '……手原来是热乎的。',
    en: '...Oh. Hands are warm.',
    ja: '……手って、あったかいんだ。',
  },
  fedAnimation: 'eat',
  pettedAnimation: 'curl',
  idleAnimation: 'crouch',
  signature: signatureOf('o o o'),
};
