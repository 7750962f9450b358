import type { Random } from './random.js';

export function buildRideAccessNote(random: Random): string {
  const site = random.nextInteger(3, 48);
  const side = random.pickItem(['north', 'south', 'east', 'west']);
  return random.pickItem([
    `Gate behind site ${site} opens onto the trail.`,
    `A paved connector leaves the ${side} loop and joins the trail in ${random.nextInteger(1, 4)}00 yards.`,
    `The trail runs along the ${side} fence. Use the gap beside the bathhouse.`,
    'The trail crosses the entrance drive, just past the office.',
    `Follow the mowed path between sites ${site} and ${site + 1}. No road riding.`,
    `Cross the footbridge at the ${side} end of the campground and you are on the trail.`,
    'A short gravel ramp behind the camp store climbs to the trail.',
    `Sites ${site} to ${site + 8} back onto the trail. Everyone else uses the path by the pavilion.`,
    'The trailhead shares the campground’s parking lot, and has a pump and a repair stand.',
    'Take the underpass by the playground. Ask at the office for the gate code.',
  ]);
}

export function buildHookupNote(hookup: 'full' | 'partial' | 'none', random: Random): string {
  const rigFeet = random.pickItem(hookup === 'full' ? [40, 45, 45, 60, 70] : [25, 30, 32, 35, 40]);
  const notes = {
    full: [
      `30 and 50 amp, rigs to ${rigFeet} ft.`,
      `20, 30 and 50 amp. Pull-throughs take rigs to ${rigFeet} ft.`,
      `50 amp on concrete pads, rigs to ${rigFeet} ft.`,
      `Sewer at ${random.nextInteger(12, 40)} sites, water and 30 amp at the rest. Rigs to ${rigFeet} ft.`,
    ],
    partial: [
      `30 amp and water, rigs to ${rigFeet} ft. Dump station at the exit.`,
      `30 and 50 amp electric only. Fill your tank at the entrance. Rigs to ${rigFeet} ft.`,
      `Water and 20 amp, back-in sites to ${rigFeet} ft.`,
    ],
    none: [
      `Dry camping, rigs to ${rigFeet} ft. Drinking water by the pavilion.`,
      `Gravel pads to ${rigFeet} ft. Generators from 8 AM to 8 PM.`,
      `No water on site, so arrive with a full tank. Rigs to ${rigFeet} ft.`,
    ],
  };
  return random.pickItem(notes[hookup]);
}
