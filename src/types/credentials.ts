import { z } from 'zod';
import { nameField } from './fields';

/** The least that Firebase Authentication accepts. */
const MIN_PASSWORD_LENGTH = 6;

export const credentialsSchema = z.object({
  email: z.string().trim().pipe(z.email('emailInvalid')),
  password: z.string().min(1, 'passwordRequired'),
});

export const newAccountSchema = z.object({
  displayName: nameField,
  email: credentialsSchema.shape.email,
  password: z.string().min(MIN_PASSWORD_LENGTH, 'passwordShort'),
});

export type Credentials = z.infer<typeof credentialsSchema>;
export type NewAccount = z.infer<typeof newAccountSchema>;
