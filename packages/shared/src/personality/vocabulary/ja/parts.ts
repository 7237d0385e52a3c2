// Pieces that several Japanese patterns share.

export const NOT = '(ない|なく|なかっ|ません|ず|へん)';
export const PERSON =
  '(人|ひと|人間|私|わたし|僕|飼い主|家族|ママ|パパ|母|父|夫|妻)';
export const GUEST = `(知らない人|しらない人|来客|お客|お客さん|お客様|客|初対面|
  初めての人|他人|よその人|宅配|訪問者)`;
export const CAT = '(猫|ねこ|にゃんこ|猫ちゃん|ねこちゃん|猫さん)';
export const SIBLING = `(兄|姉|弟|妹|兄弟|姉妹|兄妹|姉弟|きょうだい|お兄ちゃん|
  お姉ちゃん|相棒|相方)`;
export const OTHER_CATS = `((他の|ほかの|よその|他所の|別の|どの|どんな|近所の|外の|
  知らない|同居|同居の|先住|先住の|新入り|新入りの|新しい|野良|他|後輩|先輩)${CAT}|
  (他の|ほかの|どの)子|${CAT}(同士|どうし)|新入り|仲間)`;
