// English words that the stemmer would get wrong.

/** Their stem is another word with another meaning: lively is not live. */
export const UNSTEMMED = `playful loving lovely lively living evening boxing
  heated heating active activity talkative friendly reserved hardly barely
  scarcely nightly daring trying used affectionate likely lately bedding
  outgoing retiring demanding cuddly snuggly wired tired bored boring fearful
  hateful restless mostly nearly collected composed driven forward curiously
  sunning watering named cats pets pats rubs laps petted petting relaxed quite
  ferns restful packaging trusting doting adoring guarded retiring
  exhausting communicative tanning animated excitable spirited bashful angelic
  dutiful mannerly vegetation elevation vitality dreadful singes singed raring
  mousy disdainful untouchable personality`;

/** Irregular forms, contractions and common misspellings, as `form:word`. */
export const RESPELLED = `slept:sleep sat:sit ate:eat eaten:eat ran:run
  drank:drink hid:hide hidden:hide lay:lie lays:lie laid:lie laying:lie
  lying:lie fought:fight made:make got:get gotten:get went:go goes:go gone:go
  gave:give given:give took:take taken:take woke:wake woken:wake came:come
  stole:steal stolen:steal threw:throw thrown:throw swept:sweep tore:tear
  flew:fly sang:sing spoke:speak spoken:speak seen:see said:say told:tell kept:keep met:meet
  held:hold dug:dig caught:catch brought:bring broke:break spent:spend
  sped:speed leapt:leap stood:stand stuck:stick clung:cling hung:hang
  found:find knew:know lost:lose sent:send shot:shoot fled:flee saw:see
  has:have had:have having:have mice:mouse shelves:shelf leaves:leave
  bookshelves:bookshelf feet:foot children:child evenings:evening
  glued:glue bitten:bite sung:sing withdrew:withdraw wove:weave
  himself:self herself:self itself:self themselves:self hisself:self
  n:and w:with luv:love luvs:love lub:love lubs:love wuvs:love loaves:loaf
  favourite:favorite favourites:favorite fave:favorite fav:favorite
  neighbour:neighbor neighbours:neighbor neighbourhood:neighborhood
  behaviour:behavior cosy:cozy mum:mom kitty:cat kitties:cats feline:cat
  felines:cats moggy:cat moggies:cats hooman:human hoomans:human ppl:people
  nite:night nites:night thru:through tho:though til:until till:until
  boi:boy gurl:girl lil:little smol:small fren:friend frens:friend
  laziest:lazy lazier:lazy friendliest:friendly cuddliest:cuddly
  snuggliest:snuggly naughtiest:naughty loudest:loud quietest:quiet
  quieter:quiet bravest:brave braver:brave boldest:bold bolder:bold
  shyest:shy pickiest:picky fussiest:fussy greediest:greedy calmer:calm
  calmest:calm chattiest:chatty clingiest:clingy neediest:needy
  hungriest:hungry chillest:chill sleepiest:sleepy noisiest:noisy
  highest:high higher:high tallest:tall warmest:warm sunniest:sunny
  affectionet:affectionate playfull:playful plaful:playful cudly:cuddly cuddley:cuddly lazey:lazy
  freindly:friendly frendly:friendly skiddish:skittish skitish:skittish
  mischevious:mischievous mischievious:mischievous mischevous:mischievous
  nauty:naughty naugty:naughty clingey:clingy hungy:hungry hongry:hungry
  windo:window widow:window windw:window boxs:box bawks:box neads:knead
  kneeds:knead kneeding:knead neading:knead biscits:biscuit biskits:biscuit
  bisquits:biscuit zoomys:zoomies zoomiez:zoomies curios:curious
  sopha:sofa watter:water chaty:chatty scardy:scaredy fraidy:scaredy
  cannot:not cant:not dont:not doesnt:not didnt:not isnt:not wasnt:not
  wont:not wouldnt:not couldnt:not aint:not hasnt:not havent:not arent:not
  hadnt:not werent:not dosent:not doesent:not dosnt:not nvr:never`;

/** Recognized despite one typo. None is a slip away from a different word. */
export const OFTEN_MISSPELLED = `affectionate energetic hyperactive lethargic
  independent standoffish adventurous confident courageous fearless curious
  inquisitive skittish nervous anxious cautious mischievous mischief naughty
  destructive troublemaker obedient talkative chatterbox appetite finicky
  playful cardboard blanket blankets cushion window windows windowsill
  sunbeam sunbeams sunshine sunlight sunbathing sunbathes radiator fireplace
  scratching faucet fountain houseplants wrestling wrestles zoomies grooming
  kneading kneads biscuits climbing obsessed terrified strangers favorite
  afternoon midnight sunbathes
  ravenous sociable boisterous`;

/** Too near other words for that: only swapped or doubled letters are mended. */
export const OFTEN_JUMBLED = `loves likes hates sleeps being timid brave lazy shy
  picky fussy greedy hungry chatty noisy vocal aloof clingy cuddly needy hyper
  cheeky boxes water plants couch sofa toys heater petted petting tower
  morning night evening never lively active scared friendly grooms climbs`;
