// Pieces that several Chinese patterns share.

export const WITH = '(跟|和|与|同|找)';
export const IT = '(它|他|她|佢|你|妳)';
export const PERSON = '(人|人类|我|我们|主人|家人|妈妈|爸爸|奴才|铲屎官)';
export const GUEST =
  '(陌生人|生人|外人|客人|访客|生客|快递员|外卖员|外送员|外卖小哥|快递小哥|师傅|亲戚)';
export const CAT = '(猫|猫咪|猫猫|喵|喵星人)';
export const SIBLING =
  '(哥哥|姐姐|姊姊|弟弟|妹妹|兄弟|姐妹|姊妹|室友|老大|老二|二宝|大宝|细佬|家姐|阿哥|阿妹)';
export const OTHER_CATS = `((其他|其它|别|别家|别人家|另一|另外|每|所有|任何|
  新来|新|陌生|外面|邻居|邻居家|隔壁|家里|家中|流浪|野|街|第二|哪) (只|两只|几只)? ${CAT}|
  同类|同伴|原住民|猫同伴|猫伙伴|猫室友|猫友)`;
export const REST = '(睡|躺|趴|窝|坐|蹲|待|呆|瘫|赖|卧|站|瞓|守|缩)';
