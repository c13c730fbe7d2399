export interface ImportFailure {
  status: 'failed';
  /** Names the cause and the remedy in the user's words. */
  message: string;
}

export function createImportFailure(message: string): ImportFailure {
  return { status: 'failed', message };
}

export const WORKBOOK_FAILURE = createImportFailure(
  'This is an Excel workbook. Open it in a spreadsheet app, save it as CSV, and choose that file.',
);
