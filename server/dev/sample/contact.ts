import type { Random } from './random.js';

/** 555-0100 to 555-0199 are reserved for fiction in every area code. */
export function buildPhone(areaCode: string, random: Random): string {
  return `(${areaCode}) 555-0${random.nextInteger(100, 199)}`;
}

export function buildWebsite(name: string): string {
  const firstWords = name.normalize('NFD').toLowerCase().split(' ').slice(0, 2).join('');
  return `https://${firstWords.replace(/[^a-z0-9]/g, '')}.example.com`;
}
