import type { Random } from './random.js';
import type { Scenery } from './trails.js';

const splitList = (list: string) => list.trim().split(/,\s+/);

const RAIL_WORDS = splitList(`
  Trestle, Whistle Stop, Caboose, Old Depot, Milepost, Switchyard, Boxcar, Roundhouse, Water Tower, Signal Lamp,
  Handcar, Iron Bridge, Crosstie, Freewheel, Tandem, Kickstand, Tailwind, Two Spokes, Lantern, Brakeman’s`);

const SCENERY_WORDS: Record<Scenery, string[]> = {
  alpine: splitList(`Aspen, Larkspur, Marmot, Columbine, Lodgepole, Elk Horn, Granite, Snowberry, Blue Spruce, Pika,
    Huckleberry, Paintbrush, Bighorn, Tamarack, Lupine, Silver Fir, Dipper, Glacier Lily`),
  autumn: splitList(`Sugar Maple, Hickory, Sassafras, Chestnut, Red Fox, Cider Mill, Wood Thrush, Laurel, Persimmon,
    Stone Fence, Whippoorwill, Goldenrod, Trillium, Black Walnut, Barred Owl, Bittersweet, Dogwood, Firefly`),
  desert: splitList(`Mesquite, Roadrunner, Juniper, Sagebrush, Coyote, Red Rock, Jackrabbit, Yucca, Tumbleweed,
    Prickly Pear, Sandstone, Quail, Piñon, Antelope, Windmill, Big Sky`),
  lake: splitList(`Osprey, Driftwood, Cattail, Blue Heron, Sandpiper, Water Lily, Pintail, Snapping Turtle, Bulrush,
    Teal, Dragonfly, Sunfish, Tall Pines, Egret, Red Canoe, Bayberry, Mallard, Morning Mist`),
  river: splitList(`Sycamore, Kingfisher, Otter, Willow, Cottonwood, Millrace, Ferryman’s, Bluebell, Meadowlark,
    Box Elder, Limestone, Swallowtail, Bur Oak, Wild Plum, Gristmill, Clover, Bobolink, Paddlewheel`),
};

const LANDFORMS: Record<Scenery, string[]> = {
  alpine: splitList('Meadows, Basin, Creek, Flats, Pass, Gulch, Springs, Bench'),
  autumn: splitList('Ridge, Hollow, Run, Glen, Hill, Grove, Gap, Farm, Knoll'),
  desert: splitList('Mesa, Wash, Flats, Wells, Ranch, Butte, Draw, Springs'),
  lake: splitList('Point, Cove, Bay, Shores, Lake, Landing, Narrows, Pond'),
  river: splitList('Bend, Landing, Bluff, Crossing, Creek, Ford, Acres, Prairie, Valley'),
};

const SUFFIXES = {
  full: splitList('RV Park, RV Park, RV Resort, Campground, RV Village, Camping Resort, RV Camp'),
  partial: splitList('Campground, Campground, Family Campground, County Park, RV Park, Camp, Recreation Area'),
  none: splitList('Camp, Campground, Trail Camp, Rustic Camp, Forest Camp'),
};

const LAKE_NAMES = splitList('Adeline, Marguerite, Winnow, Halcyon, Linnea, Tamsin, Orla, Juniper, Perrin, Larkin');

function buildNameStem(scenery: Scenery, random: Random): string {
  if (scenery === 'lake' && random.nextBoolean(0.07)) return `Lake ${random.pickItem(LAKE_NAMES)}`;
  const word = random.pickItem(random.nextBoolean(0.22) ? RAIL_WORDS : SCENERY_WORDS[scenery]);
  return random.nextBoolean(0.12) ? word : `${word} ${random.pickItem(LANDFORMS[scenery])}`;
}

/** Returns a function that invents campground names, and never uses a name's stem twice. */
export function createNameGenerator() {
  const usedStems = new Set<string>();
  return (scenery: Scenery, hookup: keyof typeof SUFFIXES, random: Random) => {
    let stem = buildNameStem(scenery, random);
    while (usedStems.has(stem)) stem = buildNameStem(scenery, random);
    usedStems.add(stem);
    return `${stem} ${random.pickItem(SUFFIXES[hookup])}`;
  };
}
