import type { IpoFields } from './IpoFields';

/** What one row or JSON record says about one issue. */
export interface ImportRecord {
  kind: 'record';
  /** The file and the row or record, such as `ipos.csv, row 3`. */
  location: string;
  fields: IpoFields;
  /** The spreadsheet header of each field path, for error messages. */
  headersByPath?: ReadonlyMap<string, string>;
  /** When the figures were current, if the file says so. Takes precedence over `--as-of`. */
  asOfMs?: number;
  /** The record only adds an issue or fills null fields, and is skipped if it is invalid. */
  isFillOnly?: boolean;
}

/** A line of the import report. One `error` cancels the whole import. */
export interface ImportNotice {
  kind: 'error' | 'skipped' | 'note';
  location: string;
  message: string;
}

export type ImportEntry = ImportRecord | ImportNotice;
