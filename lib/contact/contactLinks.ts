export interface ContactLink {
  kind: 'phone' | 'website';
  label: string;
  url: string;
}

/** `phone` is in the server's format: "(800) 555-0199 ext. 12", or with a country code outside North America. */
function buildPhoneUrl(phone: string): string {
  const digits = phone.replace(/[^\d\s()+-].*/, '').replace(/\D/g, '');
  return `tel:+${phone.startsWith('+') ? '' : '1'}${digits}`;
}

function formatWebsite(website: string): string {
  return website.replace(/^https?:\/\/(www\.)?/, '').replace(/\/?([?#].*)?$/, '');
}

/** Returns the links of a campground or a trail. An extension is part of the label and is not dialed. */
export function listContactLinks({
  phone,
  website,
}: {
  phone?: string | null;
  website?: string | null;
}): ContactLink[] {
  const links: ContactLink[] = [];
  if (phone) links.push({ kind: 'phone', label: phone, url: buildPhoneUrl(phone) });
  if (website) links.push({ kind: 'website', label: formatWebsite(website), url: website });
  return links;
}
