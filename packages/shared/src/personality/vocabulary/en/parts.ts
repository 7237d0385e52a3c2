// Pieces that several English patterns share.

export const PERSON = `(me|us|you|people|human|everyone|everybody|anyone|anybody|
  mom|dad|owner|person|family|husband|wife|partner)`;
export const GUEST = `(stranger|visitor|guest|company|newcomer|postman|mailman|plumber|
  tradesman|repairman|courier|delivery (man|guy|driver|people)|
  (new|unfamiliar|unknown) (people|person|face|human)|(anyone|someone|anybody) new)`;
export const SIBLING = '(brother|sister|sibling|littermate|housemate|bro|sis)';
export const OTHER_CATS = `((other|another|every|any|new|neighbor|neighborhood|
  strange|stray|resident|fellow|foster|second|local) (two|three)? (cat|cats|kitten)|
  cats|own (kind|species)|cat (friend|company|companion|buddy|pal|roommate|housemate))`;
export const REST = `(sit|sleep|nap|lie|lounge|perch|curl up|hang out|loaf|snooze|
  doze|camp|park self|live|sprawl|stretch out)`;
