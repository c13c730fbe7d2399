import { z } from 'zod';

import { formatNumber } from '../money';

export const MAX_NOTE_LENGTH = 2000;

export const noteTextSchema = z
  .string()
  .max(MAX_NOTE_LENGTH, `A note can have at most ${formatNumber(MAX_NOTE_LENGTH)} characters`);

export const dayNoteSchema = z.object({
  date: z.iso.date(),
  text: noteTextSchema,
  updatedAt: z.iso.datetime(),
});

export type DayNote = z.infer<typeof dayNoteSchema>;
