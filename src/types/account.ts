import { z } from 'zod';
import { idField, timeField } from './fields';

export const ROLES = ['owner', 'editor', 'viewer'] as const;

export const userSchema = z.object({
  id: idField,
  email: z.string(),
  displayName: z.string(),
  createdAt: timeField,
});

/** Stored at `memberships/{teamId}_{userId}` and written only by the server. */
export const membershipSchema = z.object({
  id: z.string(),
  teamId: idField,
  userId: idField,
  displayName: z.string(),
  role: z.enum(ROLES),
  playerId: idField.nullable(),
});

export type Role = (typeof ROLES)[number];
export type User = z.infer<typeof userSchema>;
export type Membership = z.infer<typeof membershipSchema>;

export function canEdit(role: Role | null | undefined): boolean {
  return role === 'owner' || role === 'editor';
}
