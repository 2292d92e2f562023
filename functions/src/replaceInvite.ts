import { db } from './common/admin';
import { callable } from './common/callable';
import { currentCode, issueCode } from './common/invites';
import { requireOwner } from './common/memberships';
import { requireUser } from './common/users';

export const replaceInvite = callable('replaceInvite', async ({ teamId, code }, { uid }) => {
  await requireUser(uid);

  return db.runTransaction(async (tx) => {
    await requireOwner(tx, teamId, uid);
    const current = await currentCode(tx, teamId);
    if (current && current !== code) return { inviteCode: current };
    return { inviteCode: await issueCode(tx, teamId, current) };
  });
});
