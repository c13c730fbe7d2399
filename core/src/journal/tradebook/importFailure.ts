export interface ImportFailure {
  status: 'failed';
  /** Names the cause and the remedy in the user's words. */
  message: string;
}

export function createFailure(message: string): ImportFailure {
  return { status: 'failed', message };
}
