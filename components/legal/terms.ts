import { OFFLINE_VALIDITY_DAYS } from '@/lib/entitlements/premiumRules';
import type { LegalDocument } from './LegalPage';

export const TERMS: LegalDocument = {
  title: 'Terms',
  summary: 'Rackless is a guide. Check before you go.',
  sections: [
    {
      title: 'Campgrounds and trails',
      paragraphs: [
        'Curators check ride-out access before a campground is listed, but gates, hours, hookups and trail conditions change. Trail lengths are estimates. Confirm anything that matters with the campground, and ride at your own risk.',
        'Directions come from the maps app you choose, which may not know your rig’s height, length or weight.',
      ],
    },
    {
      title: 'Premium',
      paragraphs: [
        'The yearly plan is charged to your app store account and renews each year until you cancel it in your phone’s subscription settings. You keep Premium until the paid year ends. The lifetime plan is one payment and never expires. Your app store handles payments and refunds.',
        `With no signal, the yearly plan keeps working for ${OFFLINE_VALIDITY_DAYS} days, then pauses until you connect. When Premium ends, its details and saved photos are removed from your phone. Your bookmarks stay.`,
      ],
    },
    {
      title: 'Reviews',
      paragraphs: [
        'You can post one review of each campground. Write about your own stay, and leave out ads, abuse and other people’s private details. By posting, you let Rackless show your review and display name to other riders.',
        'Curators may remove a review that breaks these rules. If yours is removed, you can’t review that campground again.',
      ],
    },
  ],
};
