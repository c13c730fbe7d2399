const EXPANSIONS = new Map([
  ['&', 'and'],
  ['co', 'company'],
  ['corp', 'corporation'],
  ['pvt', 'private'],
]);
const OPTIONAL_LAST_WORDS = new Set(['ltd', 'limited', 'ipo']);
const MAX_SLUG_LENGTH = 80;

function listSignificantWords(name: string): string[] {
  const words = name
    .normalize('NFKD')
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+|&/gu) ?? [name];
  const lastIndex = words.findLastIndex((word) => !OPTIONAL_LAST_WORDS.has(word));
  const significantWords = lastIndex === -1 ? words : words.slice(0, lastIndex + 1);
  return significantWords.map((word) => EXPANSIONS.get(word) ?? word);
}

/** Returns a key that ignores case, spacing, punctuation, abbreviations and a final "Limited". */
export function normalizeCompanyName(name: string): string {
  return listSignificantWords(name).join('');
}

/** Returns the name as the ASCII stem of an ID, such as `kaveri-grid-systems`. */
export function slugifyCompanyName(name: string): string {
  const asciiWords = listSignificantWords(name)
    .map((word) => word.replace(/[^a-z\d]/g, ''))
    .filter((word) => word !== '');
  return asciiWords.length === 0 ? 'ipo' : asciiWords.join('-').slice(0, MAX_SLUG_LENGTH);
}
