import type { Random } from './random.js';

const AUTHORS = ['rider', 'camper', 'tandem team', 'family', 'e-biker', 'van couple', 'full-timer', 'weekender'].map(
  (role) => `Sample ${role}`,
);

const RIDE_PRAISE = [
  'Parked on Friday and never moved the truck.',
  'We were on the trail two minutes after breakfast.',
  'Rode one direction on Saturday and the other on Sunday, all from our site.',
  'The kids could reach the path without crossing a single road.',
  'Our third stay, and the bike rack stayed folded the whole week.',
  'An easy grade and plenty of shade, even on a loaded tandem.',
  'The trail is in great shape here, and there is a café at just the right turnaround distance.',
  'Best ride-out access of our whole trip.',
  'We did 40 miles on the e-bikes and saw more deer than people.',
  'Came for one night and stayed for four.',
  'Go out early and you will have the path to yourself.',
  'My recumbent trike fit through the gate with room to spare.',
];

const CAMP_PRAISE = [
  'Level sites and spotless showers.',
  'The hosts ride too, and lent us a floor pump.',
  'Quiet after dark, with a sky full of stars.',
  'There is a hose and a stand for washing bikes.',
  'Ask for the back loop, which has the most shade.',
  'Easy to get into with a long trailer.',
  'Check-in took two minutes and came with a trail map.',
  'Sites are far enough apart that we hardly heard our neighbors.',
  'Good value for what you get.',
  'We have already booked for next year.',
];

const COMPLAINTS = [
  'Our site needed a lot of leveling blocks.',
  'Phone signal is weak, so download your maps first.',
  'Sites are close together on summer weekends.',
  'Bring bug spray.',
  'Some road noise in the front row.',
  'The path to the trail gets muddy after rain.',
  'The restrooms are due for an update.',
  'The turn into the loop is tight for a big rig.',
];

const RIDE_CONCESSIONS = [
  'The trail access is as described.',
  'Fine as a base for riding.',
  'You stay here for the trail, not the campground.',
  'Good riding, average stay.',
];

function buildReviewText(rating: number, random: Random): string {
  if (random.nextBoolean(0.08)) return '';
  if (rating <= 2) return [...random.pickItems(COMPLAINTS, 2), 'We would try somewhere else next time.'].join(' ');
  if (rating === 3) return `${random.pickItem(RIDE_CONCESSIONS)} ${random.pickItem(COMPLAINTS)}`;
  const complaints = rating === 4 ? [random.pickItem(COMPLAINTS)] : [];
  const campPraise = random.pickItems(CAMP_PRAISE, random.nextInteger(0, 2));
  return [random.pickItem(RIDE_PRAISE), ...campPraise, ...complaints].join(' ');
}

/** Returns one review for each entry of `ratings`, newest first. */
export function buildReviews(ratings: number[], random: Random) {
  let ageDays = 0;
  return ratings.map((rating) => {
    ageDays += random.nextNumber(2, 20 + 300 / ratings.length);
    return {
      id: random.nextUuid(),
      rating,
      text: buildReviewText(rating, random),
      author: random.pickItem(AUTHORS),
      ageDays,
    };
  });
}

export function buildRatings(random: Random): number[] {
  const reviewCount = random.nextBoolean(0.1) ? 0 : Math.ceil(45 * random.nextNumber() ** 2.5);
  const typicalRating = 5.1 - 1.9 * random.nextNumber() ** 1.6;
  return Array.from({ length: reviewCount }, () => {
    const deviation = random.nextBoolean(0.06) ? -2 : random.nextNumber(-0.9, 0.9);
    return Math.min(5, Math.max(1, Math.round(typicalRating + deviation)));
  });
}
