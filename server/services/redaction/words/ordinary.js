// Words that mean something in a defect note even when they are also somebody's name. An owner's
// name on these lists is hidden only where its neighbours show that it means the person.

const wordSet = require("./wordSet");

const REPAIR_WORDS = wordSet(`
  ac access acrylic adjust air aircon alarm align alignment aluminium amber angle appliance arch
  architrave area ash back balcony ball balustrade band bang bar base basement basin bat bath
  bathroom bathtub batten bay bead beam bed bedroom beech beige bell bench bend bent berry bidet
  big bin birch bit black blade blind blister blk block blue board bolt bond bottom bowl box brace
  bracket branch brass break brick bridge bright broken bronze brown brush bubble bulb bump burn
  burr bush button cabinet cable cap car carpark carpet case casement casing catch caulk ceiling
  cement center centre ceramic chain chalk channel chime chip choke chrome chute circuit clay
  clean clear clip clog close closet club coat cold color colour column common component concrete
  condenser cook cooker cool copper cord core cork corner cornice corridor counter countertop
  court cove cover crack crane creak cream crooked cross crown cupboard curtain cut damage damp
  dark data db dead debris deck deep defect dent device dim ding dining dirt dirty dish door
  doorbell dot down drag drain drawer drill drip drop dry dryer duct dull dust earth east edge
  elbow electrical end entrance epoxy exhaust fade fall fan faucet fault faulty fence field fill
  filter fine finish fire fit fitting fix flake flat flicker flood floor flow flush foam foot
  foyer frame fridge front frost fuse gap garden gas gasket gate glass glaze gloss glue gold
  golden grain granite grate gray grease green grey grill grille groove ground grout guard guest
  gum gutter gym hair hairline hall hand handle handrail hang hard hatch head heat heater hedge
  high hinge hob holder hole hollow hood hook hopper hose hot house household hum inlet inner
  insulation intercom iron island ivory jack jam jamb jet joint kerb key kitchen knob lady lag
  laminate lamp land lane large latch laundry lawn lay lead leaf leak ledge left lens level lever
  lid lift light lime line link lintel lip lippage little live living load lobby lock long loo
  loose lounge louvre low lower main maple marble mark mason master mat matt matte mesh metal
  meter middle mild mirror misaligned miss mixer mold mortar moss mould mount nail narrow net nick
  noise noisy north nozzle nut oak oil olive open orange outer outlet oven pad paint pan pane
  panel pantry paper parapet park parquet partition patch patchy patio peel peg pillar pin pine
  ping pink pipe pit plank plant planter plaster plastic plate plug plumb ply plywood point pole
  polish pond pong pool porch post pot power pressure pump putty pvc rack rail rain ramp rattle
  red reed refuse ridge right rim ring riser rock rod roller roof room rose rough round rub rubber
  run rung rust rusty sag sand sank sash scratch screed screen screw scuff seal sealant seam seat
  seep seepage sensor service shade shaft sharp sheet shelf shell shelter shelves shoe short
  shower shut side silicone sill silver sink sit skim skirting slab slate slide slope slot slow
  slowly small smart smell smelly smoke smooth smoothly socket soft solid sound south spot spout
  spray spring square squeak stain stair staircase steel step stick stiff stone stop stopper
  storage store stove strip strong stuck study sun surface swing switch table tall tank tap tape
  teak tear terrace thick thin threshold tie tight tile timber tin tint tip toe toilet ton tone
  top torn towel tower track trap tray tree trim trip trunking tub tube tv uneven unit upper
  utility valve van vanity varnish veneer vent ventilation vibrate vinyl void wall wallpaper
  wardrobe warp wash washer waste water wave wax wc weak weld west wet wheel white wide wind
  window wing wire wood wooden work worktop yard yellow zinc
`);

const GRAMMAR_WORDS = wordSet(`
  a about above after again ago all along already also am an and any are around as at be because
  been before behind below beside between both but by can cannot could did do does don done each
  even ever every few for from had has have he her here him his how i if in inside into is it its
  just la lah leh lor ma many may me more most much must my na near need never next no nor not now
  of off oh ok on once one only onto or other our out outside over per please pls re said same
  say see seen shall she should since so some soon still such than that the their them then there
  these they this those till to too two under until up us very via was we were what when where
  which while who why will with would yet you your ada dan di ini itu ke lagi tak tidak yang
`);

const MONTHS = wordSet(`
  jan january feb february mar march apr april may jun june jul july aug august sep sept september
  oct october nov november dec december
`);

const OTHER_WORDS = wordSet(`
  able agent angel appointment april arrange art ask baby bad baker ban best bill boss boy buy
  call came care chance check child chop come contact contractor date dawn day dear developer due
  early else evening fair faith family far fast fee feel find first free fri friday full fun get
  go going good got grace grant great guy half happy hay heard helper him home hope hour hung
  husband inspect inspection job joy keep kid kind king knock know last late law lean leave let
  like look lot love luck made maid make man men min mon monday month moon morning move new nice
  night noon note office old owner page part pat pay peace person photo piece place poor price
  prince pull push put quick quite rang rate ray real rectify repair replace report rich row sale
  sat saturday saw seem send set sign sin sing site six sky someone something son song star start
  stay story sue summer sunday sung sunny sure take team tell ten tenant test thank thing three
  thursday time today told tomorrow touch try tuesday turn urgent use view visit wait walk want
  way wed wednesday week weekend well went wife win winter wise won worse wrong year young
`);

/** Phrases that start with a word that is otherwise nearly always a name. */
const SET_PHRASE =
  /^(?:sim (?:card|slot)|lan (?:point|port|cable|socket)|bee ?(?:hive|nest)|wee bit|chin (?:height|level)|ang mo|lee side)/;

const ENDING = /(?:s|es|ed|ing|er|ers)$/;

/** "leak", "leaks", "leaking", "tiled" and "dripping" are all found from the plain word. */
function hasFormOf(words, word) {
  if (words.has(word)) return true;
  const stem = word.replace(ENDING, "");
  if (stem === word || stem.length < 3) return false;
  return (
    words.has(stem) ||
    (word !== `${stem}s` && words.has(`${stem}e`)) ||
    (stem.at(-1) === stem.at(-2) && words.has(stem.slice(0, -1)))
  );
}

const ORDINARY_WORDS = new Set([...REPAIR_WORDS, ...GRAMMAR_WORDS, ...MONTHS, ...OTHER_WORDS]);

const isRepairWord = (word) => hasFormOf(REPAIR_WORDS, word);
const isOrdinary = (word) => hasFormOf(ORDINARY_WORDS, word);

module.exports = { GRAMMAR_WORDS, MONTHS, SET_PHRASE, isRepairWord, isOrdinary };
