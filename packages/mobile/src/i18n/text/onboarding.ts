// The first launch.

import { defineText } from '../defineText';

export default defineText({
  en: {
    welcomeBody:
      'Alarms that ring after so many steps, and cats to walk home with.',
    continue: 'Continue',
    allow: 'Allow',
    notNow: 'Not now',
    progress: '{{step}} of {{total}}',
    motionTitle: 'Count your steps',
    motionBody:
      'Alarms listen to your phone’s step counter. Without motion access they stay paused.',
    locationTitle: 'Measure the way',
    locationBody:
      'GPS makes distances more exact and helps alarms ring while the phone is locked. Where you go is never stored.',
    notificationsTitle: 'Hear the chime',
    notificationsBody:
      'An alarm arrives as a notification, with a chime and a meow. Without notifications it makes no sound.',
    bluetoothTitle: 'Bluetooth, if you like',
    bluetoothBody:
      'Only for a home-made step counter, or for cats to visit people nearby. Everything else works without it.',
    catTitle: 'Who walks with you?',
    catBody: 'Make a cat you live with, one you remember, or one you dream of.',
    makeCat: 'Make your first cat',
  },
  'zh-Hant': {
    welcomeBody: '走滿步數就會響的鬧鐘，還有陪你走回家的貓。',
    continue: '繼續',
    allow: '允許',
    notNow: '先不要',
    progress: '第 {{step}} 頁，共 {{total}} 頁',
    motionTitle: '計算你的步數',
    motionBody:
      '鬧鐘靠手機的計步感測器運作。沒有「運動與健身」或「體能活動」權限，鬧鐘會保持暫停。',
    locationTitle: '量出走了多遠',
    locationBody:
      'GPS 讓距離更準，也讓鬧鐘在手機鎖定時照常響起。不會記錄你去過哪裡。',
    notificationsTitle: '聽見鈴聲',
    notificationsBody:
      '鬧鐘會用通知提醒你，伴著鈴聲和一聲喵。沒有通知權限就不會有聲音。',
    bluetoothTitle: '藍牙，想用再開',
    bluetoothBody:
      '只有連接自製計步器，或用「附近的人」讓貓咪去作客時才需要。其他功能都用不到。',
    catTitle: '誰陪你散步？',
    catBody: '建立一隻貓吧：家裡的、心裡想念的，或是夢想中的都可以。',
    makeCat: '建立你的第一隻貓',
  },
  'zh-Hans': {
    welcomeBody: '走够步数就会响的闹钟，还有陪你走回家的猫。',
    continue: '继续',
    allow: '允许',
    notNow: '暂时不用',
    progress: '第 {{step}} 页，共 {{total}} 页',
    motionTitle: '统计你的步数',
    motionBody:
      '闹钟依靠手机的计步传感器运行。没有“运动与健身”或“身体活动”权限，闹钟会保持暂停。',
    locationTitle: '测量走了多远',
    locationBody:
      'GPS 让距离更准，也让闹钟在锁屏时照常响起。不会记录你去过哪里。',
    notificationsTitle: '听见铃声',
    notificationsBody:
      '闹钟会用通知提醒你，伴着铃声和一声喵。没有通知权限就不会有声音。',
    bluetoothTitle: '蓝牙，想用再开',
    bluetoothBody:
      '只有连接自制计步器，或用“附近的人”让猫咪去串门时才需要。其他功能都用不到。',
    catTitle: '谁陪你散步？',
    catBody: '创建一只猫吧：家里的、心里想念的，或是梦想中的都可以。',
    makeCat: '创建你的第一只猫',
  },
  ja: {
    welcomeBody: '歩いたぶんで鳴るアラームと、いっしょに帰る猫たち。',
    continue: '次へ',
    allow: '許可する',
    notNow: 'あとで',
    progress: 'ステップ {{step}}/{{total}}',
    motionTitle: '歩数を数えます',
    motionBody:
      'アラームはスマホの歩数センサーで動きます。「モーションとフィットネス」または「身体活動」の許可がないと、一時停止のままです。',
    locationTitle: '距離を測ります',
    locationBody:
      'GPSで距離がより正確になり、ロック中でもアラームが鳴りやすくなります。どこを歩いたかは保存しません。',
    notificationsTitle: '鈴でお知らせ',
    notificationsBody:
      'アラームは、鈴の音と「にゃー」の通知で届きます。通知がオフだと音は鳴りません。',
    bluetoothTitle: 'Bluetooth（任意）',
    bluetoothBody:
      '自作の歩数計をつなぐときと、猫が近くの人の家へ遊びに行くときだけ使います。ほかの機能には必要ありません。',
    catTitle: 'だれと歩く？',
    catBody:
      'いっしょに暮らす子、思い出の中の子、いつか会いたい子。あなたの猫をつくりましょう。',
    makeCat: '最初の猫をつくる',
  },
});
