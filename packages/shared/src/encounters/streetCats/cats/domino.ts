// Domino, the cow cat who runs on the school track.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const DOMINO: StreetCatKind = {
  id: 5,
  rarity: 'common',
  look: {
    breedId: 'mixed',
    patternId: 'cow',
    colors: [FUR.white, FUR.black, FUR.white],
    markings: { ...plainMarkings(EYES.amber), tailTip: FUR.white },
  },
  names: {
    'zh-Hant': '第五棒',
    'zh-Hans': '闪电',
    en: 'Domino',
    ja: 'アンカー',
  },
  personality: {
    'zh-Hant': '活潑又調皮。',
    'zh-Hans': '活泼，又淘气。',
    en: 'Energetic and mischievous.',
    ja: '活発で、いたずら好き。',
  },
  habits: {
    'zh-Hant': '喜歡暴衝，也喜歡玩具。',
    'zh-Hans': '喜欢跑酷，也喜欢玩具。',
    en: 'Loves zoomies. Loves toys.',
    ja: '走り回るのが好き。おもちゃも好き。',
  },
  story: {
    'zh-Hant': [
      '一團黑白的東西衝過操場。三秒後，又從反方向衝了回來。',
      '大隊接力練習他每次都參加。沒有人交棒給他，他照樣跑第五棒。',
      '他從沒跑到終點過。別人的終點都有人等，他總在最後一個彎道轉開。',
      '你走到白線後面蹲下，張開手。他愣了一下，全速撞進你懷裡。',
      '他的繞場一周跑出了校門，過了兩個路口，終點是你家。',
    ],
    'zh-Hans': [
      '一道黑白影子蹿过操场。三秒钟后，又从反方向蹿了回来。',
      '学生跑操他场场不落。体育老师点名，已经顺口带上他了。',
      '可他从没冲过线。别人的终点都有人接，他总在最后一个弯道拐走。',
      '你走到白线后面蹲下，张开胳膊。他愣了一下，全速撞进你怀里。',
      '冠军绕场一周，绕出了校门，绕过两个路口，一直绕进了你家。',
    ],
    en: [
      'Something black and white shoots across the school track. Then it shoots back.',
      'He joins every relay practice. Nobody has ever passed him the baton. He runs anyway.',
      'He never finishes. The others have someone waiting at the line; he veers off at the bend.',
      'You crouch behind the line with your arms out. He stares, then hits you at full speed.',
      'His victory lap goes out of the gate, down two streets and all the way home with you.',
    ],
    ja: [
      '白黒の何かが校庭を駆けぬけた。三秒後、反対から駆けもどってきた。',
      'リレーの練習は皆勤賞。バトンをもらったことはないが、とにかく走る。',
      'でもゴールはしない。待つ人のいない白線の手前で、いつもそれてしまう。',
      '白線の向こうでしゃがみ、両手を広げた。一瞬止まって、全速力で飛びこんできた。',
      'ウイニングランは校門を出て、角をふたつ曲がり、うちの玄関まで続いた。',
    ],
  },
  fedLine: {
    'zh-Hant': '補給完成！再跑一圈！',
    'zh-Hans': '能量加满！再来一圈！',
    en: 'Refuelled! One more lap!',
    ja: '給水よし！もう一周！',
  },
  pettedLine: {
    'zh-Hant': '擊掌！換你了！',
    'zh-Hans': '击个掌！该你跑了！',
    en: "Tag! Now you're it!",
    ja: 'タッチ！つぎ、きみの番！',
  },
  fedAnimation: 'jump',
  pettedAnimation: 'playFight',
  idleAnimation: 'run',
  signature: signatureOf('oOoO'),
};
