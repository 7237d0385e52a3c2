// The privacy promises and the licence notices.

import { defineText } from '../defineText';

export default defineText({
  en: {
    version: 'Version {{version}}',
    localTitle: 'Everything stays on this phone',
    localBody:
      'There is no account, server, advertising or analytics. Your data is kept out of cloud backups, so save a backup file before changing phones.',
    locationTitle: 'Where you go is never stored',
    locationBody:
      'Location only measures distance and keeps alarms running, also while the phone is locked.',
    radioTitle: 'What can leave the phone',
    radioBody:
      'With Nearby on, your nickname and a cat’s picture. Your own watch gets what it shows. Nothing else is sent.',
    licences: 'Open-source licences',
  },
  'zh-Hant': {
    version: '版本 {{version}}',
    localTitle: '資料只留在這支手機',
    localBody:
      '沒有帳號、伺服器、廣告，也沒有使用分析。資料不會進入雲端備份，換手機前請先存一份備份檔。',
    locationTitle: '不記錄你去過哪裡',
    locationBody: '定位只用來量距離、讓鬧鐘持續運作，手機鎖定時也會使用。',
    radioTitle: '哪些資料會傳出去',
    radioBody:
      '開啟「附近的人」時，只會傳送暱稱和貓咪的圖片。你的手錶會收到要顯示的內容。其他資料一律不傳送。',
    licences: '開放原始碼授權',
  },
  'zh-Hans': {
    version: '版本 {{version}}',
    localTitle: '数据只留在这部手机上',
    localBody:
      '没有账号、服务器、广告，也没有使用统计。数据不会进入云备份，换手机前请先保存备份文件。',
    locationTitle: '不记录你去过哪里',
    locationBody: '定位只用来测量距离、让闹钟持续运行，锁屏时也会使用。',
    radioTitle: '哪些数据会发出去',
    radioBody:
      '开启“附近的人”时，只会发送昵称和猫咪的图片。你的手表会收到要显示的内容。其他数据一律不发送。',
    licences: '开源许可',
  },
  ja: {
    version: 'バージョン {{version}}',
    localTitle: 'データはスマホの中だけ',
    localBody:
      'アカウントもサーバーも、広告も利用分析もありません。クラウドにはバックアップされないので、機種変更の前にバックアップファイルを保存してください。',
    locationTitle: '歩いた場所は残しません',
    locationBody:
      '位置情報は、距離を測ってアラームを動かし続けるためだけに使います。ロック中にも使います。',
    radioTitle: 'スマホの外に出るもの',
    radioBody:
      '「すれちがい」がオンのときの、ニックネームと猫の絵だけです。お使いのウォッチには表示する内容を送ります。ほかには何も送りません。',
    licences: 'オープンソースライセンス',
  },
});
