import type { Board, Ipo } from '@lotbook/core';

import { CellError } from './CellError';

const UNKNOWN_VALUE = /^(?:(?:₹ ?)?[-–—]*|n\.?\/?a\.?|tb[ad]|null)$/i;
const SPREADSHEET_ERROR = /^#(?:#+|N\/A|[A-Z/0]+[!?])$/;
const INVISIBLE_CHARACTERS = /(?![\t\n\r])[\p{Cc}\u00ad\u200b\u200e\u200f\u2060\ufeff]/gu;

/** Trims `text` and reduces each run of spaces to one. Line breaks remain. */
export function normalizeCellText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

export function isUnknownValue(text: string): boolean {
  return UNKNOWN_VALUE.test(text);
}

export function parseParagraphs(text: string): string {
  if (SPREADSHEET_ERROR.test(text)) throw new CellError(text, 'is a spreadsheet error value');
  return text;
}

export function parseLines(text: string): string[] {
  return parseParagraphs(text)
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

export function parseText(text: string): string {
  return parseLines(text).join(' ');
}

export function parseSymbol(text: string): string {
  return parseText(text).toUpperCase();
}

export function parseLink(text: string): string {
  if (text.startsWith('https://') && URL.canParse(text)) return text;
  throw new CellError(text, 'is not a link that starts with https://');
}

export function parseBoard(text: string): Board {
  if (/^(?:main[ -]?(?:board|line)?|eq|be)(?: ipo)?$/i.test(text)) return 'MAINBOARD';
  if (/^(?:[nb]se[ -])?(?:sme|emerge)(?: ipo)?$/i.test(text)) return 'SME';
  throw new CellError(text, 'is not a board; expected Mainboard or SME');
}

export function parseIssueState(text: string): Ipo['issueState'] {
  const state = text.toUpperCase();
  if (state === 'ACTIVE' || state === 'POSTPONED' || state === 'WITHDRAWN') return state;
  throw new CellError(text, 'is not an issue state; expected Active, Postponed or Withdrawn');
}
