// The Devices screen, and what it shares with Nearby about Bluetooth.

import { defineText } from '../defineText';

export default defineText({
  en: {
    introTitle: 'Built a step counter?',
    introBody:
      'Switch on your home-made ESP32 counter and pair it here. Its steps will then ring your alarms.',
    scan: 'Scan for counters',
    stopScan: 'Stop scanning',
    scanning: 'Scanning…',
    found: 'Counters in reach',
    noneFound:
      'No counter was found. Check that it is on and not connected to another phone, then scan again.',
    unnamed: 'Step counter',
    pair: 'Pair',
    connecting: 'Connecting…',
    connected: 'Connected',
    unreadable: 'Unreadable data',
    disconnected: 'Not connected',
    unreadableBody:
      'The counter sent something Pawchime can’t read, so it was ignored. If this goes on, check the counter’s firmware.',
    disconnectedBody:
      'The counter is off or out of reach. It reconnects by itself when it is back.',
    reconnect: 'Reconnect now',
    battery: 'Battery',
    percent: '{{value}}%',
    noGauge: 'Not reported',
    lastSync: 'Last sync',
    lastCount: 'Its reading',
    notYet: 'Not yet',
    source: 'Count steps with',
    phone: 'Phone',
    device: 'Counter',
    phoneCounts: 'The phone is counting your steps.',
    deviceCounts:
      'The counter is counting. If it stops or is left behind, the phone takes over.',
    phoneStandsIn:
      'The phone is counting until the counter counts a step again.',
    forget: 'Forget this counter',
    forgetTitle: 'Forget this counter?',
    forgetBody:
      'The phone will count from now on. The steps you have walked are kept.',
    forgetConfirm: 'Forget',
    bluetoothOff: 'Bluetooth is off. Turn it on in the phone’s settings.',
    bluetoothDenied: 'Pawchime isn’t allowed to use Bluetooth.',
    allowBluetooth: 'Allow Bluetooth',
    noBluetooth:
      'This phone has no Bluetooth Low Energy. Everything else works without it.',
    scanFailed:
      'The phone couldn’t scan just now. On Android 11 or older, scanning also needs location to be allowed and turned on.',
  },
  'zh-Hant': {
    introTitle: '自己做了計步器嗎？',
    introBody:
      '配對自製的 ESP32 計步器，鬧鐘就會依它的步數響起。請打開電源，放在手機旁邊。',
    scan: '搜尋計步器',
    stopScan: '停止搜尋',
    scanning: '搜尋中…',
    found: '附近的計步器',
    noneFound:
      '找不到計步器。請確認電源已打開，而且沒有連到其他手機，再搜尋一次。',
    unnamed: '計步器',
    pair: '配對',
    connecting: '連線中…',
    connected: '已連線',
    unreadable: '資料無法讀取',
    disconnected: '未連線',
    unreadableBody:
      '計步器傳來的資料無法讀取，已經略過。如果一直發生，請檢查計步器的韌體。',
    disconnectedBody: '計步器沒開，或是離得太遠。開機並靠近手機就會自動連線。',
    reconnect: '立即重新連線',
    battery: '電量',
    percent: '{{value}}%',
    noGauge: '未提供',
    lastSync: '上次同步',
    lastCount: '計步器讀數',
    notYet: '還沒有',
    source: '步數來源',
    phone: '手機',
    device: '計步器',
    phoneCounts: '目前由手機計步。',
    deviceCounts:
      '目前由計步器計步。計步器停止或沒帶在身上時，會改由手機接手。',
    phoneStandsIn: '暫時由手機計步，計步器的步數再增加時就會換回來。',
    forget: '移除這個計步器',
    forgetTitle: '要移除這個計步器嗎？',
    forgetBody: '之後會由手機計步，已經走過的步數都會保留。',
    forgetConfirm: '移除',
    bluetoothOff: '藍牙已關閉，請到手機的「設定」開啟。',
    bluetoothDenied: 'Pawchime 還沒有使用藍牙的權限。',
    allowBluetooth: '允許使用藍牙',
    noBluetooth: '這支手機不支援低功耗藍牙。其他功能都能照常使用。',
    scanFailed:
      '手機目前無法搜尋。在 Android 11 或更舊的版本上，還需要允許並開啟定位才能搜尋。',
  },
  'zh-Hans': {
    introTitle: '自己做了计步器吗？',
    introBody:
      '配对自制的 ESP32 计步器，闹钟就会按它的步数响起。请打开电源，放在手机旁边。',
    scan: '搜索计步器',
    stopScan: '停止搜索',
    scanning: '正在搜索…',
    found: '附近的计步器',
    noneFound:
      '没有找到计步器。请确认电源已打开，且没有连接其他手机，然后重新搜索。',
    unnamed: '计步器',
    pair: '配对',
    connecting: '正在连接…',
    connected: '已连接',
    unreadable: '数据无法读取',
    disconnected: '未连接',
    unreadableBody:
      '计步器发来的数据无法读取，已忽略。如果一直出现，请检查计步器的固件。',
    disconnectedBody: '计步器没开，或者离得太远。开机并靠近手机就会自动连接。',
    reconnect: '立即重新连接',
    battery: '电量',
    percent: '{{value}}%',
    noGauge: '未提供',
    lastSync: '上次同步',
    lastCount: '计步器读数',
    notYet: '暂无',
    source: '步数来源',
    phone: '手机',
    device: '计步器',
    phoneCounts: '当前由手机计步。',
    deviceCounts:
      '当前由计步器计步。计步器停止或没带在身上时，会改由手机接替。',
    phoneStandsIn: '暂时由手机计步，计步器的步数再增加时就会换回来。',
    forget: '移除这个计步器',
    forgetTitle: '要移除这个计步器吗？',
    forgetBody: '之后会由手机计步，已经走过的步数都会保留。',
    forgetConfirm: '移除',
    bluetoothOff: '蓝牙已关闭，请在手机的“设置”中开启。',
    bluetoothDenied: 'Pawchime 还没有使用蓝牙的权限。',
    allowBluetooth: '允许使用蓝牙',
    noBluetooth: '这部手机不支持低功耗蓝牙。其他功能都能照常使用。',
    scanFailed:
      '手机暂时无法搜索。在 Android 11 或更早的版本上，还需要允许并开启定位才能搜索。',
  },
  ja: {
    introTitle: '自作の歩数計をつなぐ',
    introBody:
      'ESP32の歩数計の電源を入れて登録すると、その歩数でアラームが鳴るようになります。',
    scan: '歩数計をさがす',
    stopScan: 'さがすのをやめる',
    scanning: 'さがしています…',
    found: '近くの歩数計',
    noneFound:
      '歩数計が見つかりませんでした。電源が入っていて、ほかのスマホにつながっていないことを確かめてから、もう一度さがしてください。',
    unnamed: '歩数計',
    pair: '登録',
    connecting: '接続しています…',
    connected: '接続済み',
    unreadable: 'データを読めません',
    disconnected: '未接続',
    unreadableBody:
      '読めないデータが届いたため、読み飛ばしました。続く場合はファームウェアを確認してください。',
    disconnectedBody:
      '電源が切れているか、離れすぎています。近くに戻れば自動でつながります。',
    reconnect: '今すぐ再接続',
    battery: 'バッテリー',
    percent: '{{value}}%',
    noGauge: '情報なし',
    lastSync: '最終同期',
    lastCount: '歩数計の値',
    notYet: 'まだありません',
    source: '計測に使う機器',
    phone: 'スマホ',
    device: '歩数計',
    phoneCounts: 'スマホで歩数を数えています。',
    deviceCounts:
      '歩数計で数えています。止まったり置き忘れたりしたときは、スマホが引き継ぎます。',
    phoneStandsIn: '歩数計がまた数え始めるまで、スマホで数えます。',
    forget: 'この歩数計の登録を解除',
    forgetTitle: '登録を解除しますか？',
    forgetBody:
      'これからはスマホで数えます。これまでの歩数はそのまま残ります。',
    forgetConfirm: '解除する',
    bluetoothOff: 'Bluetoothがオフです。スマホの「設定」でオンにしてください。',
    bluetoothDenied: 'Bluetoothの使用が許可されていません。',
    allowBluetooth: 'Bluetoothを許可',
    noBluetooth:
      'このスマホはBluetooth Low Energyに対応していません。ほかの機能はそのまま使えます。',
    scanFailed:
      'うまくさがせませんでした。Android 11以前では、位置情報を許可してオンにする必要もあります。',
  },
});
