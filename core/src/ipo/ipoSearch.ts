import type { Ipo } from './ipoSchema';

export interface IpoSearchResult {
  ipo: Ipo;
  matchedField: 'name' | 'symbol';
  /** The matched characters of `ipo[matchedField]`, with `endIndex` exclusive. */
  startIndex: number;
  endIndex: number;
}

/** ASCII punctuation, which includes every regular expression metacharacter, quotes and dashes. */
const PUNCTUATION = '!-/:-@[-`{-~‘’“”–—';
const SEPARATOR = `[\\s${PUNCTUATION}]`;
const OPTIONAL_PUNCTUATION = `(?: ?[${PUNCTUATION}]+ ?)?`;

/** Ignores case and punctuation. A query of punctuation alone, such as "&", matches literally. */
function buildQueryPattern(query: string): RegExp {
  const words = query.split(new RegExp(SEPARATOR)).filter((word) => word !== '');
  if (words.length === 0) return new RegExp(query.replace(/\S/g, '\\$&'));
  const wordPatterns = words.map((word) => Array.from(word).join(OPTIONAL_PUNCTUATION));
  return new RegExp(wordPatterns.join(`${SEPARATOR}*`), 'i');
}

function matchField(
  ipo: Ipo,
  matchedField: IpoSearchResult['matchedField'],
  pattern: RegExp,
): IpoSearchResult | null {
  const match = pattern.exec(ipo[matchedField] ?? '');
  if (match === null) return null;
  return { ipo, matchedField, startIndex: match.index, endIndex: match.index + match[0].length };
}

/** Returns prefix matches of the name or symbol, then matches at a later word, then all others. */
export function searchIpos(ipos: readonly Ipo[], query: string): IpoSearchResult[] {
  if (query.trim() === '') return [];
  const pattern = buildQueryPattern(query.trim());
  const prefixMatches: IpoSearchResult[] = [];
  const wordMatches: IpoSearchResult[] = [];
  const otherMatches: IpoSearchResult[] = [];
  for (const ipo of ipos) {
    const nameMatch = matchField(ipo, 'name', pattern);
    const symbolMatch = matchField(ipo, 'symbol', pattern);
    if (nameMatch?.startIndex === 0) prefixMatches.push(nameMatch);
    else if (symbolMatch?.startIndex === 0) prefixMatches.push(symbolMatch);
    else if (nameMatch && ipo.name[nameMatch.startIndex - 1] === ' ') wordMatches.push(nameMatch);
    else if (nameMatch) otherMatches.push(nameMatch);
    else if (symbolMatch) otherMatches.push(symbolMatch);
  }
  return prefixMatches.concat(wordMatches, otherMatches);
}
