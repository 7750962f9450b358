/** US states and territories and Canadian provinces and territories. No code is used by both countries. */
const REGION_NAMES_BY_COUNTRY = {
  US: {
    AL: 'Alabama',
    AK: 'Alaska',
    AZ: 'Arizona',
    AR: 'Arkansas',
    CA: 'California',
    CO: 'Colorado',
    CT: 'Connecticut',
    DE: 'Delaware',
    DC: 'District of Columbia',
    FL: 'Florida',
    GA: 'Georgia',
    HI: 'Hawaii',
    ID: 'Idaho',
    IL: 'Illinois',
    IN: 'Indiana',
    IA: 'Iowa',
    KS: 'Kansas',
    KY: 'Kentucky',
    LA: 'Louisiana',
    ME: 'Maine',
    MD: 'Maryland',
    MA: 'Massachusetts',
    MI: 'Michigan',
    MN: 'Minnesota',
    MS: 'Mississippi',
    MO: 'Missouri',
    MT: 'Montana',
    NE: 'Nebraska',
    NV: 'Nevada',
    NH: 'New Hampshire',
    NJ: 'New Jersey',
    NM: 'New Mexico',
    NY: 'New York',
    NC: 'North Carolina',
    ND: 'North Dakota',
    OH: 'Ohio',
    OK: 'Oklahoma',
    OR: 'Oregon',
    PA: 'Pennsylvania',
    RI: 'Rhode Island',
    SC: 'South Carolina',
    SD: 'South Dakota',
    TN: 'Tennessee',
    TX: 'Texas',
    UT: 'Utah',
    VT: 'Vermont',
    VA: 'Virginia',
    WA: 'Washington',
    WV: 'West Virginia',
    WI: 'Wisconsin',
    WY: 'Wyoming',
    AS: 'American Samoa',
    GU: 'Guam',
    MP: 'Northern Mariana Islands',
    PR: 'Puerto Rico',
    VI: 'US Virgin Islands',
  },
  CA: {
    AB: 'Alberta',
    BC: 'British Columbia',
    MB: 'Manitoba',
    NB: 'New Brunswick',
    NL: 'Newfoundland and Labrador',
    NT: 'Northwest Territories',
    NS: 'Nova Scotia',
    NU: 'Nunavut',
    ON: 'Ontario',
    PE: 'Prince Edward Island',
    QC: 'Quebec',
    SK: 'Saskatchewan',
    YT: 'Yukon',
  },
};

interface Region {
  code: string;
  name: string;
  country: string;
}

export const REGIONS: Region[] = Object.entries(REGION_NAMES_BY_COUNTRY).flatMap(([country, names]) =>
  Object.entries(names).map(([code, name]) => ({ code, name, country })),
);

/** Drops case, accents and punctuation, so that "Québec" and "N.Y." are found. */
const createLookupKey = (text: string) =>
  text
    .normalize('NFD')
    .toUpperCase()
    .replaceAll(/[^A-Z]/g, '');

const regionsByLookupKey = new Map(
  REGIONS.flatMap((region) => [region.code, createLookupKey(region.name)].map((key) => [key, region] as const)),
);

export function findRegion(codeOrName: string): Region | undefined {
  return regionsByLookupKey.get(createLookupKey(codeOrName));
}

/** Returns "Wisconsin" for WI in the US. A region of another country is stored, and returned, as it was typed. */
export function getRegionName(code: string, country: string): string {
  const region = regionsByLookupKey.get(code);
  return region?.country === country ? region.name : code;
}
