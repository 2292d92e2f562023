import type { Transaction } from 'firebase-admin/firestore';
import type { Membership } from '../../src/types/account';
import { teamSchema } from '../../src/types/records';
import { db } from './common/admin';
import { callable } from './common/callable';
import { findMember, memberships } from './common/memberships';
import { refusal } from './common/refusal';
import { serverStamp, teams } from './common/teams';
import { requireUser } from './common/users';

async function requirePlayer(tx: Transaction, teamId: string, playerId: string): Promise<void> {
  const player = await tx.get(teams.doc(teamId).collection('players').doc(playerId));
  if (!player.exists || player.get('deleted')) throw refusal('noSuchPlayer');
}

async function handOver(tx: Transaction, owner: Membership, heirId: string): Promise<void> {
  const ref = teams.doc(owner.teamId);
  const team = teamSchema.parse((await tx.get(ref)).data());
  tx.update(ref, { ownerId: heirId, ...serverStamp(team) });
  tx.update(memberships.doc(owner.id), { role: 'editor' });
}

export const changeMember = callable('changeMember', async ({ teamId, userId, role, playerId }, { uid }) => {
  await requireUser(uid);

  await db.runTransaction(async (tx) => {
    const caller = await findMember(tx, teamId, uid);
    const member = await findMember(tx, teamId, userId);
    const relinks = playerId !== undefined && playerId !== member?.playerId;

    // The repeat of a hand-over comes from someone who is by now an editor, and asks for what already is.
    if (caller?.role === 'editor' && role === 'owner' && member?.role === 'owner' && !relinks) return;

    if (caller?.role !== 'owner') throw refusal('notOwner');
    if (!member) throw refusal('notMember');
    if (userId === uid && role && role !== 'owner') throw refusal('ownerMustHandOver');
    if (relinks && playerId) await requirePlayer(tx, teamId, playerId);

    if (role === 'owner' && userId !== uid) await handOver(tx, caller, userId);
    tx.update(memberships.doc(member.id), {
      role: role ?? member.role,
      playerId: relinks ? playerId : member.playerId,
    });
  });
  return null;
});
