// Wick, the black cat who walks people through the dark.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const WICK: StreetCatKind = {
  id: 6,
  rarity: 'common',
  look: {
    breedId: 'mixed',
    patternId: 'solid',
    colors: [FUR.black, FUR.smoke, FUR.white],
    markings: plainMarkings(EYES.yellow),
  },
  names: { 'zh-Hant': '仙草', 'zh-Hans': '煤球', en: 'Wick', ja: 'くろまめ' },
  personality: {
    'zh-Hant': '黏人又安靜。',
    'zh-Hans': '黏人，很安静。',
    en: 'Affectionate and quiet.',
    ja: '甘えん坊で、無口。',
  },
  habits: {
    'zh-Hant': '喜歡被摸。是個夜貓子。',
    'zh-Hans': '喜欢被摸。是个夜猫子。',
    en: 'Loves being petted. A night owl.',
    ja: 'なでられるのが好き。夜行性。',
  },
  story: {
    'zh-Hant': [
      '巷子裡那盞壞掉的路燈下，浮著兩顆小小的月亮。它們眨了一下。',
      '每個晚歸的人，他都陪著走過最暗的那一段。太黑了，沒有人發現。',
      '你對著黑漆漆的腳邊說謝謝。那片黑愣住了，接著呼嚕呼嚕響起來。',
      '路燈修好了。他坐在一片亮光裡，不知道自己還能陪誰。',
      '你說，家裡的走廊也有點暗。他豎起尾巴，走在前面帶你回家。',
    ],
    'zh-Hans': [
      '胡同里那盏坏路灯底下，飘着两个小月亮。月亮眨了眨。',
      '每个下夜班的人，他都陪着走完最黑的那段。他太黑了，谁也没发现。',
      '你冲脚边那团黑说了声谢谢。那团黑愣了愣，呼噜呼噜响了起来。',
      '路灯修好了。他坐在一地亮光里，不知道还能送谁。',
      '你说，家里的过道也挺黑的。他竖起尾巴，走在前头领你回家。',
    ],
    en: [
      'Under the broken streetlight hang two small moons. They blink.',
      'He walks every late passerby through the dark stretch. He is so black that none has noticed.',
      'You say thank you to the dark by your feet. The dark stops short, then starts to purr.',
      'The streetlight has been fixed. He sits in all that brightness with nobody to escort.',
      'You mention that your hallway is rather dim. Tail up, he leads the way home.',
    ],
    ja: [
      '切れた街灯の下に、小さな月がふたつ浮かんでいる。月がまばたきをした。',
      '帰りのおそい人を、暗い角まで毎晩送っている。黒すぎて、だれも気づかない。',
      '足もとの暗がりに「ありがとう」と言った。暗がりが、ゴロゴロ鳴りだした。',
      '街灯が直った。明るい道のまんなかで、くろまめは所在なさげにすわっている。',
      '「うちの廊下も暗いんだ」と言うと、しっぽを立てて、家まで先を歩きだした。',
    ],
  },
  fedLine: {
    'zh-Hant': '宵夜要有人陪才好吃。',
    'zh-Hans': '夜宵得有人陪着才香。',
    en: 'Supper is better with company.',
    ja: '夜食は、だれかと食べるにかぎるね。',
  },
  pettedLine: {
    'zh-Hant': '你找到我的頭了，好厲害。',
    'zh-Hans': '对，这头是脑袋。',
    en: 'You found my head. Most people miss.',
    ja: '正解。そっちが頭だよ。',
  },
  fedAnimation: 'eat',
  pettedAnimation: 'petted',
  idleAnimation: 'sit',
  signature: signatureOf('O oo'),
};
