// The few words that a watch must say without the phone. They are built into
// the watch apps by scripts/watch/build.ts; `%d` stands for a number.

import type { Localized } from '../text/language';

export const BUILT_IN_WORDS = {
  openOnPhone: {
    en: 'Open Pawchime on your phone to begin.',
    'zh-Hant': '先在手機上打開 Pawchime。',
    'zh-Hans': '请先在手机上打开 Pawchime。',
    ja: 'スマホでPawchimeを開いてください。',
  },
  outOfReach: {
    en: 'Phone out of reach',
    'zh-Hant': '連不上手機',
    'zh-Hans': '连不上手机',
    ja: 'スマホに届きません',
  },
  justNow: {
    en: 'Updated just now',
    'zh-Hant': '剛剛更新',
    'zh-Hans': '刚刚更新',
    ja: 'たった今の情報',
  },
  minutesAgo: {
    en: 'Updated %d min ago',
    'zh-Hant': '%d 分鐘前更新',
    'zh-Hans': '%d 分钟前更新',
    ja: '%d分前の情報',
  },
  hoursAgo: {
    en: 'Updated %d h ago',
    'zh-Hant': '%d 小時前更新',
    'zh-Hans': '%d 小时前更新',
    ja: '%d時間前の情報',
  },
  tapsKept: {
    en: 'Your taps are kept. Open on phone.',
    'zh-Hant': '操作已保留，請在手機上打開。',
    'zh-Hans': '操作已保留，请在手机上打开。',
    ja: '操作は保存済みです。スマホで開いてください。',
  },
  walking: {
    en: 'On a walk',
    'zh-Hant': '散步中',
    'zh-Hans': '散步中',
    ja: 'さんぽ中',
  },
  wristDown: {
    en: 'Buzz with wrist down',
    'zh-Hant': '放下手腕也震動',
    'zh-Hans': '放下手腕也振动',
    ja: '腕を下ろしても振動',
  },
  wristDownNote: {
    en: 'Runs a workout during walks, which ends any workout of your own. Pawchime saves nothing to Health.',
    'zh-Hant':
      '散步時會啟動體能訓練，你自己的訓練會因此結束。Pawchime 不會寫入「健康」。',
    'zh-Hans':
      '散步时会启动体能训练，你自己的训练会因此结束。Pawchime 不会写入“健康”。',
    ja: 'さんぽ中にワークアウトを開始するため、ほかのワークアウトは終了します。Pawchimeはヘルスケアに何も保存しません。',
  },
} satisfies Record<string, Localized>;
