// Champ, the old fighter who loses to kittens.

import { FUR } from '../../../cats/art/furColors';
import { EYES, plainMarkings } from '../markings';
import { signatureOf } from '../signature';
import type { StreetCatKind } from '../types';

export const CHAMP: StreetCatKind = {
  id: 12,
  rarity: 'uncommon',
  look: {
    breedId: 'americanShorthair',
    patternId: 'classic',
    colors: [FUR.silver, FUR.smoke, FUR.white],
    markings: {
      ...plainMarkings(EYES.amber),
      notchedEar: 'right',
      muzzle: FUR.white,
    },
  },
  names: {
    'zh-Hant': '老大',
    'zh-Hans': '大师兄',
    en: 'Champ',
    ja: 'おやかた',
  },
  personality: {
    'zh-Hant': '勇敢，喜歡其他貓。',
    'zh-Hans': '勇敢，喜欢别的猫。',
    en: 'Brave. Loves other cats.',
    ja: '勇敢で、ほかの猫が好き。',
  },
  habits: {
    'zh-Hant': '喜歡摔角。',
    'zh-Hans': '喜欢摔跤。',
    en: 'Loves wrestling.',
    ja: 'プロレスごっこが好き。',
  },
  story: {
    'zh-Hant': [
      '廟口坐著一隻耳朵缺角的大貓。聽說他打過一百場，一場都沒輸。',
      '你撞見他被一隻巴掌大的小貓撂倒。他倒得非常誇張，還偷看了一眼。',
      '榕樹後面有四隻小貓，都是他撿的。你給的每一口，他都叼了過去。',
      '最後一隻小貓也被領養了。他叼著小魚乾站在樹下，不知道要給誰。',
      '你說：「這次輪到你了。」他誇張地倒在你腳邊，認輸，讓你抱回家。',
    ],
    'zh-Hans': [
      '公园里坐着一只耳朵缺角的大猫。江湖传言，他一百场没输过。',
      '你撞见他被一只巴掌大的奶猫放倒了。倒得特别夸张，还偷偷瞄了一眼。',
      '假山后头有四只小猫，全是他捡的。你给的每一口，他都叼了过去。',
      '最后一只也被领养走了。他叼着小鱼干站在那儿，不知道该给谁。',
      '你说：“该轮到你了。”他扑通倒在你脚边，甘拜下风，让你抱回了家。',
    ],
    en: [
      'A big cat with a notched ear sits behind the gym. A hundred fights, they say, and no losses.',
      'You catch him being floored by a tiny kitten. He falls with great drama, and peeks.',
      'There are four kittens under the steps, all foundlings. Your treats have been going to them.',
      'The last kitten has been adopted. He stands holding a sardine, with no one to give it to.',
      '"Your turn," you say. He drops at your feet, out for the count, and is carried home.',
    ],
    ja: [
      '神社に耳の欠けた大きな猫がいる。百戦して負けなし、とのうわさだ。',
      '手のひらほどの子猫に投げられるのを見た。大げさに転がって、薄目を開けている。',
      '縁の下には、拾った子猫が四匹。あなたのおやつは全部そこへ運ばれていた。',
      '最後の一匹も、もらわれていった。煮干しをくわえたまま、立ちつくしている。',
      '「つぎはきみの番」と言うと、足もとにごろん。初黒星は、抱っこで家まで。',
    ],
  },
  fedLine: {
    'zh-Hant': '小的們都吃了吧？那我開動。',
    'zh-Hans': '小的们都吃了？那我动筷了。',
    en: 'The little ones eaten? Then I will.',
    ja: '若いのは食ったか。なら、ごっつぁん。',
  },
  pettedLine: {
    'zh-Hant': '剛剛那聲呼嚕，不准說出去。',
    'zh-Hans': '刚才那声呼噜，不许外传。',
    en: 'That purr stays between us.',
    ja: 'いまのゴロゴロは、ないしょだぞ。',
  },
  fedAnimation: 'eat',
  pettedAnimation: 'playFight',
  idleAnimation: 'stretch',
  signature: signatureOf('O OO O'),
};
