import type { LegalDocument } from './LegalPage';

/** Describes what the app and the server store and log. It must change when they do. */
export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy',
  summary: 'No account, no ads, no tracking.',
  sections: [
    {
      title: 'On your phone',
      paragraphs: [
        'Your bookmarks, settings, filters, saved maps and viewed photos are kept on your phone.',
        'Location is optional. It centers the map and measures distances on your phone, and your position is not sent to us. The map does request the area that it shows. A curator who sets a campground’s pin from their position sends that pin.',
      ],
    },
    {
      title: 'What reaches our server',
      paragraphs: [
        'Searches, and requests for maps, photos, reviews and places near a campground. Our logs note what was requested, such as a map area or a campground’s reviews, but not your search words, your IP address or who you are.',
        'With Premium, the app sends your purchase receipt so the server can confirm your plan. We never see your payment details.',
      ],
    },
    {
      title: 'What we keep',
      paragraphs: [
        'Your reviews: the rating, text, date and display name, which Premium members and curators can read. Each is linked to a purchaser ID that is never shown. While you have Premium, you can edit or delete them. If a curator removes one, we keep that ID to stop it from being posted again.',
        'Your reports, with nothing that identifies you. To limit spam, we count reports and sign-in attempts by IP address, and sign-in codes by email address. Each count expires after 15 minutes, and is deleted with the next report or sign-in that we receive.',
        'For curators only: an email address, sign-in sessions, and what they add to the catalog. Location data is removed from uploaded photos.',
      ],
    },
    {
      title: 'Other companies',
      paragraphs: [
        'If the app fails, it may send a crash report to Sentry with your phone’s model and the error, but no coordinates, search words or receipts.',
        'Directions, calls and websites open in other apps, which have their own privacy policies.',
      ],
    },
  ],
};
