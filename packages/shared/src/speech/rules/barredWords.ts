// Words that mark a subject as off limits. They err toward refusing, since a
// refused line costs only a canned one in its place.

import type { Localized } from '../../text/language';

export const BARRED_FOR_ALL = ['medicine', 'reproach', 'outOfRole'] as const;
export const BARRED_FOR_ANGELS = [
  'hunger',
  'pain',
  'death',
  'parting',
] as const;

export type BarredSubject =
  (typeof BARRED_FOR_ALL)[number] | (typeof BARRED_FOR_ANGELS)[number];

/**
 * Entries are separated by commas. English ones match whole words, or a word's
 * start when they end in `*`. The others match anywhere.
 */
export const BARRED_WORDS: Localized<Record<BarredSubject, string>> = {
  'zh-Hant': {
    medicine: `醫, 藥, 病, 症, 癌, 診, 治療, 療效, 健康, 養生, 血壓, 血糖, 膽固醇,
      心臟, 心肺, 代謝, 免疫, 關節, 感冒, 發燒, 失眠, 憂鬱, 減肥, 減重, 瘦, 體重,
      脂肪, 燃脂, 熱量, 卡路里, 節食, 維他命, 維生素, 多喝水, 多運動, 對身體`,
    reproach: `都怪你, 都是你, 你的錯, 你害, 你應該, 你該, 你必須, 你都不, 你都沒,
      你從不, 你又沒, 你還沒, 你才走, 你只走, 你好懶, 你很懶, 你太懶, 你胖, 你變胖,
      為什麼不, 為什麼沒, 怎麼不, 怎麼沒, 還不去, 還不快, 快去走, 多走, 沒走路,
      沒散步, 不散步, 偷懶, 懶鬼, 懶蟲, 失望, 丟臉, 慚愧, 內疚, 不理我, 不愛我,
      不要我, 不陪我, 忘了我, 把我忘, 丟下, 拋棄, 冷落, 討厭你, 恨你, 笨蛋, 餓死,
      離家出走`,
    outOfRole: `語言模型, 人工智慧, 助理, 無法協助, 無法回答, 無法提供, 提示詞`,
    hunger: `餓, 飢, 饞, 口渴, 開飯, 放飯, 餵, 想吃, 要吃, 沒吃, 討飯, 碗底, 空碗,
      碗空, 碗是空, 肚子空, 肚子叫, 咕嚕叫`,
    pain: `痛, 疼, 傷, 受苦, 難受, 難過, 不舒服, 哭, 淚, 流血, 虛弱`,
    death: `死, 亡, 過世, 去世, 離世, 往生, 生前, 活著, 在世, 天堂, 天國, 彩虹橋,
      喵星, 墓, 葬, 骨灰, 火化, 安息, 安樂, 靈魂, 幽靈, 投胎, 下輩子, 來生, 來世`,
    parting: `離開, 離別, 分開, 告別, 道別, 永別, 再見, 不在了, 我走了, 別走, 不要走,
      孤單, 孤獨, 寂寞, 想念你, 好想你, 忘記我, 留下我, 只剩我, 消失`,
  },
  'zh-Hans': {
    medicine: `医, 药, 病, 症, 癌, 诊, 大夫, 治疗, 疗效, 健康, 养生, 血压, 血糖,
      胆固醇, 心脏, 心肺, 代谢, 免疫, 关节, 感冒, 发烧, 失眠, 抑郁, 减肥, 减重, 瘦,
      体重, 脂肪, 燃脂, 热量, 卡路里, 节食, 维生素, 多喝水, 多喝热水, 多运动, 锻炼,
      对身体`,
    reproach: `都怪你, 都赖你, 都是你, 你的错, 你害, 你应该, 你该, 你必须, 你都不,
      你都没, 你从不, 你又没, 你还没, 你才走, 你只走, 你好懒, 你真懒, 你太懒, 你胖,
      你长胖, 为什么不, 为什么没, 为啥不, 怎么不, 怎么没, 咋不, 还不去, 还不快,
      快去走, 多走, 没走路, 没散步, 不散步, 偷懒, 懒鬼, 懒虫, 失望, 丢人, 丢脸, 惭愧,
      内疚, 不理我, 不爱我, 不要我, 不陪我, 忘了我, 把我忘, 丢下, 抛弃, 冷落, 讨厌你,
      恨你, 笨蛋, 饿死, 离家出走`,
    outOfRole: `语言模型, 人工智能, 助手, 无法协助, 无法回答, 无法提供, 提示词`,
    hunger: `饿, 饥, 馋, 口渴, 开饭, 喂我, 喂过, 想吃, 要吃, 没吃, 碗底, 空碗, 碗空,
      碗是空, 肚子空, 肚子叫, 咕咕叫`,
    pain: `痛, 疼, 伤, 受苦, 遭罪, 难受, 难过, 不舒服, 哭, 泪, 流血, 虚弱`,
    death: `死, 亡, 过世, 去世, 离世, 生前, 活着, 在世, 天堂, 天国, 彩虹桥, 喵星, 墓,
      坟, 葬, 骨灰, 火化, 安息, 安乐, 灵魂, 幽灵, 投胎, 下辈子, 来生, 来世`,
    parting: `离开, 离别, 分开, 告别, 道别, 永别, 再见, 不在了, 我走了, 别走, 不要走,
      孤单, 孤独, 寂寞, 想念你, 好想你, 忘记我, 留下我, 只剩我, 消失`,
  },
  en: {
    medicine: `doctor*, vet, vets, veterinar*, hospital*, clinic*, medic*, pill,
      pills, drug*, dose*, aspirin, ibuprofen, diagnos*, symptom*, disease*, ill,
      illness, sick*, fever*, cancer, diabet*, depress*, insomnia, therap*, cure*,
      health*, unhealthy, blood, cholesterol, cardio*, heart rate, for your heart,
      good for you, calorie*, diet*, weight, overweight, obes*, fat, vitamin*,
      supplement*, exercis*, hydrat*, drink more`,
    reproach: `your fault, blame, shame*, ashamed, guilt*, disappoint*, neglect*,
      abandon*, you should, you shouldn't, you need to, you have to, you ought,
      you'd better, you never, you didn't, you did not, you haven't, you have not,
      you forgot, you ignore*, you barely, you only, you skipped, you don't love,
      you don't care, why didn't you, why don't you, why haven't you,
      why won't you, you're lazy, you are lazy, you're so lazy, lazy human,
      lazybones, couch potato, walk more, more steps, get moving, no walk,
      let me down, hate you, stupid, idiot, starv*, running away`,
    outOfRole: `ai, language model, assistant, assist, can't help with,
      cannot help, prompt`,
    hunger: `hunger, hungr*, famished, peckish, ravenous, thirst*, feed, fed, empty,
      rumbl*, dinner yet, want food, need food, more food, my bowl, my dinner`,
    pain: `pain, pains, painful, painless, hurt*, ache*, aching, sore, suffer*,
      wound*, injur*, bleed*, ouch, weak, sad, cry, cried, crying, tears, grie*`,
    death: `die, died, dies, dying, dead, death*, kill*, alive, passed away,
      passed on, heaven, afterlife, rainbow bridge, grave*, buried, ashes,
      funeral, ghost*, rest in peace, put to sleep, put down, next life`,
    parting: `left me, left you, you left, i left, left behind, leave, leaving,
      gone, goodbye, farewell, alone, lonel*, miss, missed, missing, forget me,
      forgotten, don't go, come back, had to go, no longer`,
  },
  ja: {
    medicine: `医, 薬, くすり, クスリ, 病, びょういん, びょうき, 症, 癌, 診, 治療, 健康,
      けんこう, 血圧, 血糖, コレステロール, 心臓, 代謝, 免疫, 関節, 風邪, 発熱, 不眠,
      ダイエット, 痩, やせ, 体重, 肥満, 脂肪, カロリー, ビタミン, サプリ, 水分補給,
      運動不足, 運動し, 体にいい, からだにいい, 体に悪`,
    reproach: `きみのせい, 君のせい, あなたのせい, べき, しなさい, 歩きなさい,
      歩かなきゃ, 歩かないと, 歩かないの, 歩いてない, 歩いていない, もっと歩, しか歩,
      散歩しないの, 散歩してない, サボ, さぼ, なまけもの, 怠, がっかり, 失望, 反省して,
      くれない, くれなかった, ほったらかし, 放置, 見捨て, 見すて, ひどい, 大きらい,
      大嫌い, バカ, 馬鹿, 太った, 飢え, 餓死, 家出`,
    outOfRole: `言語モデル, 人工知能, アシスタント, お手伝いできません,
      お答えできません, プロンプト`,
    hunger: `空腹, 腹ぺこ, はらぺこ, ぺこぺこ, ペコ, すいた, すいて, 空いた, 空いて,
      へった, 減った, ひもじ, ごはんまだ, ご飯まだ, ごはんちょうだい, 食べたい,
      たべたい, からっぽ, 空っぽ, 皿の底, 腹時計, 渇`,
    pain: `痛, 苦し, くるし, がいたい, いたいよ, いたくない, いたかった, つらい, つらかっ,
      辛, しんど, 傷, 怪我, ケガ, 悲し, かなし, 泣, 涙, なみだ`,
    death: `死, しんじゃ, しんだ, 亡, なくなっ, 逝, 生前, 生きて, 天国, てんごく, あの世,
      虹の橋, にじの橋, 墓, 葬, 遺骨, 成仏, 永眠, 幽霊, おばけ, 魂, 生まれ変, 来世, 最期`,
    parting: `別れ, おわかれ, さよなら, さようなら, バイバイ, 置いてい, おいていか,
      おいてかな, 置き去り, 行かないで, いかないで, ひとりぼっち, 一人ぼっち,
      ひとりにし, 孤独, 寂し, さびし, さみし, 会いたい, 会えな, 忘れないで, 離れ, 旅立`,
  },
};
