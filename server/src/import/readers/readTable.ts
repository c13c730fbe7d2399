import type { ImportEntry } from '../ImportEntry';
import type { Table } from './findTable';
import { readIssueSheet } from './readIssueSheet';
import { isNsePastIssues, readNsePastIssues } from './readNsePastIssues';

export function readTable(table: Table): ImportEntry[] {
  return isNsePastIssues(table) ? readNsePastIssues(table) : readIssueSheet(table);
}
