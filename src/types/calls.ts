import { z } from 'zod';
import { ROLES, type Membership } from './account';
import { idField } from './fields';
import { teamSchema } from './records';

export const INVITE_CODE_LENGTH = 6;

/** Several seasons of plays take longer to delete than a function's default minute. */
export const DELETE_ACCOUNT_SECONDS = 540;

/** Codes ignore case and spaces. */
const inviteCodeField = z
  .string()
  .max(64, 'codeLength')
  .transform((code) => code.replace(/\s/g, '').toUpperCase())
  .pipe(z.string().length(INVITE_CODE_LENGTH, 'codeLength'));

/** The input of each callable function, checked by the form that sends it and by the server. */
export const callSchemas = {
  createTeam: teamSchema.omit({ teamId: true, ownerId: true, deleted: true }).extend({ id: z.uuid() }),
  joinTeam: z.object({ code: inviteCodeField }),
  /** Giving the role `owner` hands the team over, and the caller becomes an editor. */
  changeMember: z.object({
    teamId: idField,
    userId: idField,
    role: z.enum(ROLES).optional(),
    playerId: idField.nullable().optional(),
  }),
  /** Naming oneself leaves the team. */
  removeMember: z.object({ teamId: idField, userId: idField }),
  /** Names the code to retire, so a repeat replaces nothing more. */
  replaceInvite: z.object({ teamId: idField, code: inviteCodeField }),
  /** The typed name of each team that the caller owns, by team id. */
  deleteAccount: z.object({ teamNames: z.record(idField, z.string().max(200)) }),
};

export type CallName = keyof typeof callSchemas;
export type CallInput<N extends CallName> = z.input<(typeof callSchemas)[N]>;

export interface CallResults {
  createTeam: { inviteCode: string };
  joinTeam: { membership: Membership };
  changeMember: null;
  removeMember: null;
  replaceInvite: { inviteCode: string };
  deleteAccount: null;
}

/** Why the server refused a call. It travels as `details.reason`. */
export type Refusal =
  | 'badInput'
  | 'signedOut'
  | 'notOwner'
  | 'notMember'
  | 'noSuchPlayer'
  | 'teamIdTaken'
  | 'badCode'
  | 'tooManyGuesses'
  | 'ownerMustHandOver'
  | 'teamNameMismatch'
  | 'staleSignIn';
