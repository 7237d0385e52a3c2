// The WHO card. The figures are WHO's; the wording and translations are ours.

import { defineText } from '../defineText';

export default defineText({
  en: {
    title: 'WHO guidance',
    teaser: 'Adults: 150–300 active minutes a week',
    intro:
      'The World Health Organization’s 2020 guidelines count minutes of activity. They set no step target.',
    adultsTitle: 'Ages 18–64',
    adultsFigure: '150–300 min a week',
    adultsBody:
      'At least this much moderate aerobic activity, or 75–150 minutes of vigorous activity, or an equivalent mix. Also strengthening of all major muscle groups on 2 or more days.',
    olderTitle: 'Age 65 and over',
    olderFigure: 'Balance as well',
    olderBody:
      'The same amounts as other adults, plus varied balance and strength activity on 3 or more days a week.',
    youngTitle: 'Ages 5–17',
    youngFigure: '60 min a day',
    youngBody:
      'On average, at least this much moderate to vigorous, mainly aerobic activity. Vigorous activity, and activity that strengthens muscle and bone, on at least 3 days a week.',
    everyone: 'For everyone: sit less, and any activity is better than none.',
    notAdvice: 'This is general information, not medical advice.',
    source:
      'Source: WHO guidelines on physical activity and sedentary behaviour. Geneva: World Health Organization; 2020. The wording and translations are Pawchime’s own. WHO does not endorse this app.',
  },
  'zh-Hant': {
    title: 'WHO 活動建議',
    teaser: '成人每週活動 150–300 分鐘',
    intro: '世界衛生組織 2020 年的指引以活動的分鐘數計算，並沒有訂出步數目標。',
    adultsTitle: '18–64 歲',
    adultsFigure: '每週 150–300 分鐘',
    adultsBody:
      '這是中等強度有氧活動的最低建議量，也可改做 75–150 分鐘的高強度活動，或搭配出相當的活動量。另外每週至少 2 天鍛鍊所有主要肌群。',
    olderTitle: '65 歲以上',
    olderFigure: '再加上平衡訓練',
    olderBody:
      '活動量與其他成人相同，另外每週至少 3 天做多樣化的平衡與肌力活動。',
    youngTitle: '5–17 歲',
    youngFigure: '每天 60 分鐘',
    youngBody:
      '這是平均每天的最低建議量，以中等至高強度的有氧活動為主。每週至少 3 天做高強度以及強化肌肉和骨骼的活動。',
    everyone: '不分年齡：少坐一點，有動總比沒動好。',
    notAdvice: '以上是一般資訊，不是醫療建議。',
    source:
      '資料來源：WHO guidelines on physical activity and sedentary behaviour. Geneva: World Health Organization; 2020. 文字與翻譯由 Pawchime 整理，WHO 並未為本 App 背書。',
  },
  'zh-Hans': {
    title: 'WHO 活动建议',
    teaser: '成年人每周活动 150–300 分钟',
    intro: '世界卫生组织 2020 年的指南以活动的分钟数计算，并没有规定步数目标。',
    adultsTitle: '18–64 岁',
    adultsFigure: '每周 150–300 分钟',
    adultsBody:
      '这是中等强度有氧活动的最低建议量，也可改为 75–150 分钟的高强度活动，或组合出相当的活动量。另外每周至少 2 天锻炼所有主要肌群。',
    olderTitle: '65 岁及以上',
    olderFigure: '再加上平衡训练',
    olderBody:
      '活动量与其他成年人相同，另外每周至少 3 天进行多样化的平衡与力量活动。',
    youngTitle: '5–17 岁',
    youngFigure: '每天 60 分钟',
    youngBody:
      '这是平均每天的最低建议量，以中等至高强度的有氧活动为主。每周至少 3 天进行高强度以及增强肌肉和骨骼的活动。',
    everyone: '不论年龄：少坐一点，动一动总比不动好。',
    notAdvice: '以上是一般信息，不是医疗建议。',
    source:
      '资料来源：WHO guidelines on physical activity and sedentary behaviour. Geneva: World Health Organization; 2020. 文字与翻译由 Pawchime 整理，WHO 并未为本应用背书。',
  },
  ja: {
    title: 'WHOの目安',
    teaser: '成人は週に150〜300分の身体活動を',
    intro:
      '世界保健機関（WHO）の2020年のガイドラインは、身体活動を時間で示しています。歩数の目標は定めていません。',
    adultsTitle: '18〜64歳',
    adultsFigure: '週150〜300分',
    adultsBody:
      '中強度の有酸素活動を少なくともこの時間。高強度なら75〜150分で、同等の組み合わせでもかまいません。加えて週2日以上、主要な筋群すべてをきたえます。',
    olderTitle: '65歳以上',
    olderFigure: 'バランス運動も',
    olderBody:
      '成人と同じ量に加えて、バランスと筋力を重視したさまざまな活動を週3日以上。',
    youngTitle: '5〜17歳',
    youngFigure: '1日60分',
    youngBody:
      '有酸素活動を中心に、中〜高強度の活動を平均でこの時間以上。高強度の活動や筋肉・骨を強くする活動は週3日以上。',
    everyone:
      'どの年代でも、座る時間は少なめに。少しの活動でも、しないよりは良いとされています。',
    notAdvice: 'これは一般的な情報であり、医学的な助言ではありません。',
    source:
      '出典：WHO guidelines on physical activity and sedentary behaviour. Geneva: World Health Organization; 2020. 要約と翻訳はPawchimeによるもので、WHOが本アプリを推奨するものではありません。',
  },
});
