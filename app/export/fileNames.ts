import { removeAccents } from '@/format/search';
import type { DateRange } from '@/format/periods';

export const CSV_EXTENSION = '.csv';
const MAX_SLUG_LENGTH = 40;

function toSlug(text: string): string {
  const words =
    removeAccents(text)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  return words.join('-').slice(0, MAX_SLUG_LENGTH);
}

/** `screen_pos_from_to`, without the extension. `shop` is undefined for the company total. */
export function buildBaseName(
  screen: string,
  shop: { name: string; code: string } | undefined,
  period: DateRange
): string {
  const pos = shop ? toSlug(shop.name) || toSlug(shop.code) || 'shop' : 'company';
  return [screen, pos, period.from, period.to].join('_');
}

/** Adds a counter to `baseName` until no existing name equals it. File systems may ignore case. */
export function findUnusedName(baseName: string, existingNames: string[]): string {
  const usedNames = new Set(existingNames.map((name) => name.toLowerCase()));
  let name = baseName + CSV_EXTENSION;
  for (let counter = 2; usedNames.has(name.toLowerCase()); counter += 1)
    name = `${baseName}_${counter}${CSV_EXTENSION}`;
  return name;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
