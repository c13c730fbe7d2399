const MAX_QUOTED_LENGTH = 60;

/** Thrown by the cell parsers. A reader catches it and reports it with the cell's location. */
export class CellError extends Error {
  constructor(text: string, problem: string) {
    const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
    super(`${JSON.stringify(excerpt)} ${problem}`);
  }
}

/** Returns the message of a caught `CellError`, and rethrows any other error. */
export function getCellErrorMessage(error: unknown): string {
  if (error instanceof CellError) return error.message;
  throw error;
}
