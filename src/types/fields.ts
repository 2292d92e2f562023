import { z } from 'zod';

// A message here is a key of the `validation` strings, so forms show it in words.

export const MAX_NAME_LENGTH = 40;
const MAX_NOTE_LENGTH = 500;

export const idField = z.string().regex(/^[\w-]{1,128}$/);

/** Milliseconds since the epoch. */
export const timeField = z.int().nonnegative();

export const nameField = z.string().trim().min(1, 'nameRequired').max(MAX_NAME_LENGTH, 'nameTooLong');

export const noteField = z.string().trim().max(MAX_NOTE_LENGTH, 'noteTooLong');
