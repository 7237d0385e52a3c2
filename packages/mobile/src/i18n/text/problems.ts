// What the app says when something fails or cannot be accepted.

import { defineText } from '../defineText';

export default defineText({
  en: {
    title: 'Pawchime needs a look',
    saveFailed:
      'That couldn’t be saved, so nothing was changed. Check that the phone has free space, then try again.',
    unexpected: 'That didn’t work. Please try again.',
    nameBlank: 'Enter a name.',
    nameTooLong: 'Use 20 characters or fewer.',
    descriptionTooLong: 'Use 300 characters or fewer.',
    cannotOpenTitle: 'Your data won’t open',
    cannotOpenBody:
      'Nothing has been deleted or replaced. Free some space on the phone or update Pawchime, then try again. Uninstalling would erase your cats.',
    tryAgain: 'Try again',
  },
  'zh-Hant': {
    title: '請打開 Pawchime 看一下',
    saveFailed: '無法儲存，資料維持原樣。請確認手機還有儲存空間，再試一次。',
    unexpected: '剛才沒有成功，請再試一次。',
    nameBlank: '請輸入名字。',
    nameTooLong: '最多 20 個字。',
    descriptionTooLong: '最多 300 個字。',
    cannotOpenTitle: '無法開啟你的資料',
    cannotOpenBody:
      '資料沒有被刪除或覆蓋。請清出一些手機空間或更新 Pawchime，再試一次。解除安裝會清除貓咪的資料。',
    tryAgain: '再試一次',
  },
  'zh-Hans': {
    title: '请打开 Pawchime 看一下',
    saveFailed: '无法保存，数据保持原样。请确认手机还有存储空间，然后重试。',
    unexpected: '刚才没有成功，请重试。',
    nameBlank: '请输入名字。',
    nameTooLong: '最多 20 个字。',
    descriptionTooLong: '最多 300 个字。',
    cannotOpenTitle: '无法打开你的数据',
    cannotOpenBody:
      '数据没有被删除或覆盖。请清理手机空间或更新 Pawchime，然后重试。卸载应用会清除猫咪的数据。',
    tryAgain: '重试',
  },
  ja: {
    title: 'Pawchimeを確認してください',
    saveFailed:
      '保存できなかったため、データは元のままです。空き容量を確認して、もう一度お試しください。',
    unexpected: 'うまくいきませんでした。もう一度お試しください。',
    nameBlank: '名前を入力してください。',
    nameTooLong: '20文字以内で入力してください。',
    descriptionTooLong: '300文字以内で入力してください。',
    cannotOpenTitle: 'データを開けません',
    cannotOpenBody:
      'データは削除も上書きもされていません。空き容量を増やすかPawchimeを更新して、もう一度お試しください。アンインストールすると猫のデータが消えてしまいます。',
    tryAgain: 'もう一度試す',
  },
});
