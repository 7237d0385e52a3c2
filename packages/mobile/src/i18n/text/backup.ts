// Saving and restoring a backup file.

import { defineText } from '../defineText';

export default defineText({
  en: {
    headline: 'Keep them safe',
    intro:
      'Pawchime keeps nothing in the cloud. One file holds your cats, drawings, rooms, walks and settings, ready for a new phone.',
    save: 'Save a backup',
    working: 'One moment…',
    saved: 'Saved as {{name}}. Keep a copy somewhere other than this phone.',
    choose: 'Restore from a file',
    chooseHint: 'You see what it holds before anything changes.',
    notes:
      'The file goes into a folder you pick, such as Documents. It has no password, so anyone who has it can read it. A step counter has to be paired again on another phone.',
    confirmTitle: 'Replace everything with this backup?',
    confirmBody:
      'The backup of {{date}}:\n{{theirs}}\n\nThis phone now:\n{{ours}}\n\nWhat is on this phone will be gone for good.',
    cats_one: '{{count, number}} cat',
    cats_other: '{{count, number}} cats',
    rooms_one: '{{count, number}} room',
    rooms_other: '{{count, number}} rooms',
    restore: 'Restore',
    restored: 'Restored. Everyone is home.',
    empty: 'This file is empty. It may not have finished downloading.',
    notABackup:
      'This is not a Pawchime backup. Look for a zip whose name begins with “pawchime”.',
    several:
      'This zip holds several files that could be the backup. Unzip it and choose one.',
    damaged:
      'This backup is damaged: it was cut short or changed after it was saved. Try another copy.',
    invalid:
      'The backup holds a value that Pawchime cannot use, in “{{place}}”.',
    newer:
      'This backup is from a newer Pawchime. Update the app, then try again.',
    tooLarge:
      'This file is too large. A backup can be up to {{megabytes}} MB, zipped or unzipped.',
    cannotRead:
      'The file could not be opened. If it is in a cloud drive, download it first.',
    cannotWrite:
      'The backup could not be saved there. Free some space, or choose another folder.',
  },
  'zh-Hant': {
    headline: '把回憶好好收著',
    intro:
      'Pawchime 不會把資料存到雲端。一個檔案就能裝下你的貓咪、圖畫、房間、散步紀錄和設定，換手機也帶得走。',
    save: '儲存備份',
    working: '請稍候…',
    saved: '已儲存為 {{name}}。記得在這支手機以外的地方也留一份。',
    choose: '從檔案還原',
    chooseHint: '會先讓你確認內容，才開始還原。',
    notes:
      '備份檔會存到你選的資料夾，例如「Documents」。檔案沒有密碼，拿到的人都能讀取。換手機後，計步器需要重新配對。',
    confirmTitle: '要用這份備份取代所有資料嗎？',
    confirmBody:
      '{{date}} 的備份：\n{{theirs}}\n\n這支手機目前：\n{{ours}}\n\n這支手機上的資料會永久刪除。',
    cats_other: '{{count, number}} 隻貓',
    rooms_other: '{{count, number}} 個房間',
    restore: '還原',
    restored: '還原完成，大家都回來了。',
    empty: '這個檔案是空的，可能還沒下載完。',
    notABackup:
      '這不是 Pawchime 的備份檔。請找名稱以「pawchime」開頭的 zip 檔。',
    several: '這個壓縮檔裡有好幾個可能是備份的檔案。請先解壓縮，再選其中一個。',
    damaged: '備份檔已損毀：內容不完整，或儲存後被改動過。請改用另一份。',
    invalid: '備份的「{{place}}」裡有 Pawchime 無法使用的資料。',
    newer: '這份備份來自較新版的 Pawchime。請先更新 App 再試一次。',
    tooLarge: '檔案太大了。備份不論壓縮前後，上限都是 {{megabytes}} MB。',
    cannotRead: '無法開啟檔案。如果檔案在雲端硬碟，請先下載。',
    cannotWrite: '無法把備份存到那裡。請空出一些空間，或改選其他資料夾。',
  },
  'zh-Hans': {
    headline: '把回忆好好收着',
    intro:
      'Pawchime 不会把数据存到云端。一个文件就能装下你的猫咪、图画、房间、散步记录和设置，换手机也带得走。',
    save: '保存备份',
    working: '请稍候…',
    saved: '已保存为 {{name}}。记得在这部手机以外的地方也留一份。',
    choose: '从文件恢复',
    chooseHint: '会先让你确认内容，再开始恢复。',
    notes:
      '备份文件会存到你选的文件夹，例如“Documents”。文件没有密码，拿到的人都能读取。换手机后，计步器需要重新配对。',
    confirmTitle: '要用这份备份替换所有数据吗？',
    confirmBody:
      '{{date}} 的备份：\n{{theirs}}\n\n这部手机目前：\n{{ours}}\n\n这部手机上的数据将永久删除。',
    cats_other: '{{count, number}} 只猫',
    rooms_other: '{{count, number}} 个房间',
    restore: '恢复',
    restored: '恢复完成，大家都回来了。',
    empty: '这个文件是空的，可能还没下载完。',
    notABackup:
      '这不是 Pawchime 的备份文件。请找名称以“pawchime”开头的 zip 文件。',
    several: '这个压缩包里有好几个可能是备份的文件。请先解压，再选其中一个。',
    damaged: '备份文件已损坏：内容不完整，或保存后被改动过。请换一份试试。',
    invalid: '备份的“{{place}}”里有 Pawchime 无法使用的数据。',
    newer: '这份备份来自较新版本的 Pawchime。请先更新应用再试。',
    tooLarge: '文件太大了。备份无论压缩前后，上限都是 {{megabytes}} MB。',
    cannotRead: '无法打开文件。如果文件在网盘里，请先下载。',
    cannotWrite: '无法把备份保存到那里。请清理一些空间，或换一个文件夹。',
  },
  ja: {
    headline: 'たいせつに残そう',
    intro:
      'Pawchimeはクラウドに何も保存しません。猫、描いた絵、部屋、さんぽの記録、設定をひとつのファイルにまとめて、新しいスマホへ持っていけます。',
    save: 'バックアップを保存',
    working: 'お待ちください…',
    saved:
      '{{name}}として保存しました。このスマホ以外の場所にもコピーしておきましょう。',
    choose: 'ファイルから復元',
    chooseHint: '中身を確認してから復元します。',
    notes:
      'ファイルは、選んだフォルダ（「Documents」など）に保存されます。パスワードはなく、持っている人はだれでも読めます。別のスマホでは、歩数計を登録し直してください。',
    confirmTitle: 'このバックアップですべて置きかえますか？',
    confirmBody:
      '{{date}}のバックアップ：\n{{theirs}}\n\n今のこのスマホ：\n{{ours}}\n\n今のデータは削除され、元に戻せません。',
    cats_other: '猫{{count, number}}匹',
    rooms_other: '{{count, number}}部屋',
    restore: '復元する',
    restored: '復元しました。みんな、おかえり。',
    empty: 'ファイルが空です。ダウンロードが終わっていないのかもしれません。',
    notABackup:
      'Pawchimeのバックアップではありません。名前が「pawchime」で始まるzipファイルを選んでください。',
    several:
      'このzipにはバックアップらしいファイルが複数あります。展開して、ひとつ選んでください。',
    damaged:
      'バックアップが壊れています。途中で切れているか、保存後に変更されています。別のコピーをお試しください。',
    invalid:
      'バックアップの「{{place}}」に、Pawchimeでは使えない値があります。',
    newer:
      '新しいバージョンのPawchimeで作られたバックアップです。アプリを更新してからお試しください。',
    tooLarge:
      'ファイルが大きすぎます。バックアップは、圧縮の前後どちらも{{megabytes}} MBまでです。',
    cannotRead:
      'ファイルを開けませんでした。クラウド上にある場合は、先にダウンロードしてください。',
    cannotWrite:
      'その場所には保存できませんでした。空き容量を増やすか、別のフォルダを選んでください。',
  },
});
