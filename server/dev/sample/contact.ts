import type { Random } from './random.js';

/** 555-0100 to 555-0199 are reserved for fiction in every area code. */
export function buildPhone(areaCode: string, random: Random): string {
  return `(${areaCode}) 555-0${random.nextInteger(100, 199)}`;
}

export function buildWebsite(name: string): string {
  const subdomain = name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
  return `https://${subdomain}.example.com`;
}
