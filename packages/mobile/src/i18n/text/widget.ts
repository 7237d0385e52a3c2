// Words on the home-screen widget and on the screen that chooses its cat.

import { defineText } from '../defineText';

export default defineText({
  en: {
    pet: 'Pet your cat',
    makeCat: 'Make a cat',
    preview: 'The widget, showing {{name}}',
    tapToPet: 'Tap the widget to pet {{name}}, even with the app closed.',
    howToAdd:
      'To add the widget, touch and hold your home screen, open the list of widgets and choose Pawchime.',
    choose: 'Who sits in the window?',
    pin: 'Add to home screen',
    cannotPin:
      'This home screen does not let apps add widgets. Touch and hold it to add the widget yourself.',
    emptyTitle: 'A seat is waiting',
    emptyBody:
      'Make a cat, and it can sit on your home screen, ready to be petted.',
  },
  'zh-Hant': {
    pet: '摸摸你的貓',
    makeCat: '建立貓咪',
    preview: '小工具預覽：{{name}}',
    tapToPet: '在主畫面點一下就能摸摸{{name}}，不必打開 App。',
    howToAdd: '加入方式：長按主畫面空白處，打開小工具清單，再選擇 Pawchime。',
    choose: '讓誰坐在窗邊？',
    pin: '加入主畫面',
    cannotPin: '這個主畫面不支援由 App 加入小工具，請長按主畫面自行加入。',
    emptyTitle: '窗邊還空著',
    emptyBody: '建立一隻貓，牠就能坐在主畫面上等你來摸。',
  },
  'zh-Hans': {
    pet: '摸摸你的猫',
    makeCat: '创建猫咪',
    preview: '小组件预览：{{name}}',
    tapToPet: '在主屏幕上点一下就能摸摸{{name}}，不用打开应用。',
    howToAdd: '添加方法：长按主屏幕空白处，打开小组件列表，再选择 Pawchime。',
    choose: '让谁坐在窗边？',
    pin: '添加到主屏幕',
    cannotPin: '这个主屏幕不支持由应用添加小组件，请长按主屏幕手动添加。',
    emptyTitle: '窗边还空着',
    emptyBody: '创建一只猫，它就能坐在主屏幕上等你来摸。',
  },
  ja: {
    pet: '猫をなでる',
    makeCat: '猫をつくる',
    preview: '{{name}}のウィジェットのプレビュー',
    tapToPet:
      'ホーム画面でタップすると、アプリを開かなくても{{name}}をなでられます。',
    howToAdd:
      '追加するには、ホーム画面を長押しして、ウィジェットの一覧からPawchimeを選びます。',
    choose: '窓辺に座る猫',
    pin: 'ホーム画面に追加',
    cannotPin:
      'このホーム画面にはアプリから追加できません。ホーム画面を長押しして追加してください。',
    emptyTitle: '窓辺があいています',
    emptyBody: '猫をつくると、ホーム画面でいつでもなでられます。',
  },
});
