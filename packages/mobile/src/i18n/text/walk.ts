// The Walk screen and its summary.

import { defineText } from '../defineText';

export default defineText({
  en: {
    distance: 'Distance',
    time: 'Time',
    coins: 'Fish coins',
    end: 'End walk',
    companion: 'Walking with',
    companionTitle: 'Who is coming?',
    companionHint: 'Your companion walks beside you, here and on the watch.',
    alone:
      'Make a cat to walk beside you, or befriend one that you meet on the way.',
    makeCat: 'Make a cat',
    summaryTitle: 'Welcome home',
    byStride: 'Location is off, so distance is steps × your {{stride}} stride.',
    enableLocation: 'Allow location',
    counterLostTitle: 'Counting with the phone',
    counterLostBody:
      'The step counter stopped, so the phone is counting your steps.',
  },
  'zh-Hant': {
    distance: '距離',
    time: '時間',
    coins: '小魚幣',
    end: '結束散步',
    companion: '散步夥伴',
    companionTitle: '要帶誰去？',
    companionHint: '散步夥伴會在手機和手錶上陪你一起走。',
    alone: '做一隻貓陪你走，或是和路上遇到的街貓變成朋友。',
    makeCat: '做一隻貓',
    summaryTitle: '歡迎回家',
    byStride: '定位已關閉，距離以步數 × 步幅 {{stride}}計算。',
    enableLocation: '允許定位',
    counterLostTitle: '改用手機計步',
    counterLostBody: '計步器沒有回應，已改用手機計算步數。',
  },
  'zh-Hans': {
    distance: '距离',
    time: '时间',
    coins: '小鱼币',
    end: '结束散步',
    companion: '散步伙伴',
    companionTitle: '带谁一起去？',
    companionHint: '散步伙伴会在手机和手表上陪你一起走。',
    alone: '做一只猫陪你走，或者和路上遇到的街猫交个朋友。',
    makeCat: '做一只猫',
    summaryTitle: '欢迎回家',
    byStride: '定位已关闭，距离按步数 × 步幅 {{stride}}计算。',
    enableLocation: '允许定位',
    counterLostTitle: '改用手机计步',
    counterLostBody: '计步器没有响应，已改用手机统计步数。',
  },
  ja: {
    distance: '距離',
    time: '時間',
    coins: 'コイン',
    end: 'さんぽを終える',
    companion: 'さんぽのおとも',
    companionTitle: 'だれと歩く？',
    companionHint: 'おともの猫は、スマホでもウォッチでもいっしょに歩きます。',
    alone: 'いっしょに歩く猫をつくるか、道で会った猫となかよくなりましょう。',
    makeCat: '猫をつくる',
    summaryTitle: 'おかえりなさい',
    byStride:
      '位置情報がオフのため、距離は歩数×歩幅（{{stride}}）で計算します。',
    enableLocation: '位置情報を許可',
    counterLostTitle: 'スマホで数えています',
    counterLostBody:
      '歩数計が止まったため、スマートフォンで歩数を数えています。',
  },
});
