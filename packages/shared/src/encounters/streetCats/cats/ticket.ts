// Ticket, the bobtail who minds the station.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const TICKET: StreetCatKind = {
  id: 10,
  rarity: 'uncommon',
  look: {
    breedId: 'japaneseBobtail',
    patternId: 'van',
    colors: [FUR.white, FUR.ginger, FUR.white],
    markings: { ...plainMarkings(EYES.amber), tail: 'short' },
  },
  names: {
    'zh-Hant': '站長',
    'zh-Hans': '站长',
    en: 'Ticket',
    ja: 'えきちょう',
  },
  personality: {
    'zh-Hant': '大膽又安靜。',
    'zh-Hans': '胆子大，很安静。',
    en: 'Brave and quiet.',
    ja: '度胸があって、無口。',
  },
  habits: {
    'zh-Hant': '喜歡看窗外，也喜歡沙發。',
    'zh-Hans': '喜欢看窗外，也喜欢沙发。',
    en: 'Loves looking out of the window. Loves the sofa.',
    ja: '窓の外を見るのが好き。ソファも好き。',
  },
  story: {
    'zh-Hant': [
      '小車站的剪票口坐著一隻短尾巴的貓。他聞聞你的手，准你通過。',
      '每班車進站，他都要數下車的人。全部到齊，才肯閉上眼睛。',
      '七年來，他聽過幾萬次「我快到家了」。他一直以為「家」是下一站。',
      '他盯著路線圖找了很久。你告訴他，那一站火車不停，要用走的。',
      '送走末班車，他跟著你走出剪票口。終點站，家，到了。',
    ],
    'zh-Hans': [
      '小火车站的检票口坐着一只短尾巴猫。他闻闻你的手，放行了。',
      '每趟车进站，他都要数一遍下车的人。一个不少，才肯合眼。',
      '七年里，他听了几万遍“马上到家”。他一直以为“家”是下一站。',
      '他对着线路图找了好久。你告诉他，那一站不通火车，得走着去。',
      '送走末班车，他跟你出了站。前方到站，终点站：家。',
    ],
    en: [
      'A bobtailed cat sits on the station gate. He sniffs your hand and lets you through.',
      "He counts the people off every train, and won't shut his eyes until all of them are back.",
      'For seven years he has heard them say "nearly home." He assumes it is the next stop.',
      'He studies the route map. You explain that no train goes there. It has to be walked.',
      'He sees off the last train and follows you out. This is Home, where this service ends.',
    ],
    ja: [
      '小さな駅の改札に、しっぽの短い猫がいる。手のにおいをかいで、通してくれた。',
      '電車が着くたび、降りる人を数える。全員そろうまで目を閉じない。',
      '七年間、「もうすぐうちに着く」を聞いてきた。「うち」は隣の駅だと思っている。',
      '路線図をずっと見上げている。その駅へは歩いて行くんだよ、と教えた。',
      '終電を見送って、いっしょに改札を出た。つぎは終点、うち、うちです。',
    ],
  },
  fedLine: {
    'zh-Hant': '便當準點抵達。',
    'zh-Hans': '盒饭正点到达。',
    en: 'The dining car is on time.',
    ja: '駅弁、定刻どおり到着。',
  },
  pettedLine: {
    'zh-Hant': '驗票完成，請往下巴移動。',
    'zh-Hans': '检票完毕，请往下巴方向走。',
    en: 'All in order. Proceed to the chin.',
    ja: '拝見しました。あごへお進みください。',
  },
  fedAnimation: 'eat',
  pettedAnimation: 'stretch',
  idleAnimation: 'watchWindow',
  signature: signatureOf('oo O O'),
};
