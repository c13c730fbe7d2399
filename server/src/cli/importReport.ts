import { formatCount } from '@lotbook/core';

import type { ImportNotice } from '../import/ImportEntry';
import { BLANK_IPO_FIELDS, isIpoFields } from '../import/IpoFields';
import { isJsonEqual } from '../import/merge/isJsonEqual';
import type { ImportPlan, IpoOutcome } from '../import/planImport';

const LABEL_WIDTH = 'unchanged '.length;
// A terminal shows the end of a long report, so the least important lines come first.
const LINE_ORDER = ['unchanged', 'skipped', 'added', 'changed', 'note'] as const;
const SUMMARY_ORDER = ['added', 'changed', 'unchanged', 'skipped'] as const;

function formatLine(label: string, text: string): string {
  return `${label.padEnd(LABEL_WIDTH)}${text}`;
}

function formatNotice({ kind, location, message }: ImportNotice): string {
  return formatLine(kind, `${location}: ${message}`);
}

/** Abbreviates the leading items that an array shares with `otherValue`. */
function formatValue(value: unknown, otherValue: unknown): string {
  if (!Array.isArray(value) || !Array.isArray(otherValue)) return JSON.stringify(value ?? null);
  const changedIndex = value.findIndex((item, index) => !isJsonEqual(item, otherValue[index]));
  const sharedCount = changedIndex === -1 ? value.length : changedIndex;
  const itemTexts = value.slice(sharedCount).map((item) => JSON.stringify(item));
  if (sharedCount > 0) itemTexts.unshift(`…${sharedCount} kept`);
  return `[${itemTexts.join(', ')}]`;
}

function listFieldChanges(oldValue: unknown, newValue: unknown, keys: string[]): string[] {
  if (isIpoFields(oldValue) && isIpoFields(newValue)) {
    return Object.keys(newValue).flatMap((key) =>
      listFieldChanges(oldValue[key], newValue[key], [...keys, key]),
    );
  }
  if (isJsonEqual(oldValue, newValue)) return [];
  const change = `${formatValue(oldValue, newValue)} → ${formatValue(newValue, oldValue)}`;
  return [formatLine('', `  ${keys.join('.')}: ${change}`)];
}

function formatOutcome({ kind, previousIpo, nextIpo }: IpoOutcome, isDryRun: boolean): string {
  const line = formatLine(kind, `${nextIpo.id} (${nextIpo.name})`);
  if (!isDryRun) return line;
  return [line, ...listFieldChanges(previousIpo ?? BLANK_IPO_FIELDS, nextIpo, [])].join('\n');
}

/** Lists every outcome and notice. A dry run adds the old and new value of each changed field. */
export function formatImportReport({ outcomes, notices }: ImportPlan, isDryRun: boolean): string {
  const items = [...outcomes, ...notices];
  const lines = LINE_ORDER.flatMap((kind) => items.filter((item) => item.kind === kind)).map(
    (item) => ('nextIpo' in item ? formatOutcome(item, isDryRun) : formatNotice(item)),
  );
  const counts = SUMMARY_ORDER.map(
    (kind) => `${items.filter((item) => item.kind === kind).length} ${kind}`,
  );
  const summary = `${counts.join(', ')}.${isDryRun ? ' Dry run: nothing was written.' : ''}`;
  return [...lines, summary].join('\n');
}

/** Lists the errors, after the notes, because an unknown column often explains them. */
export function formatImportFailure({ notices }: ImportPlan): string {
  const noteLines = notices.filter(({ kind }) => kind === 'note').map(formatNotice);
  // A price band fills two fields, so its error arrives twice.
  const errorLines = new Set(notices.filter(({ kind }) => kind === 'error').map(formatNotice));
  const summary = `${formatCount(errorLines.size, 'error')}. Nothing was written.`;
  return [...noteLines, ...errorLines, summary].join('\n');
}
