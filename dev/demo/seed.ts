import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import type { Membership, Role, User } from '../../src/types/account';
import { KINDS, type Kind, type Records } from '../../src/types/records';
import { DEMO_PROJECT_ID, emulatorPorts } from '../ports';
import { Dice } from './dice';
import { DEMO_PASSWORD } from './logins';
import type { TeamRecords } from './team';

/** Points the Admin SDK at the emulators. The functions below need it. */
export function connectAdmin(host: string, appPort: number): void {
  const ports = emulatorPorts(appPort);
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${host}:${ports.firestoreDirect}`;
  if (getApps().length === 0) initializeApp({ projectId: DEMO_PROJECT_ID });
}

export async function hasUsers(): Promise<boolean> {
  return (await getAuth().listUsers(1)).users.length > 0;
}

export async function seedUser({ email, displayName }: Pick<User, 'email' | 'displayName'>): Promise<User> {
  const { uid } = await getAuth().createUser({ email, displayName, password: DEMO_PASSWORD });
  return { id: uid, email, displayName, createdAt: Date.now() };
}

function pathOf(kind: Kind, record: Records[Kind]): string {
  const team = `teams/${record.teamId}`;
  if (kind === 'teams') return team;
  return `${'gameId' in record ? `${team}/games/${record.gameId}` : team}/${kind}/${record.id}`;
}

/** Puts a team in the cloud as if it had synced as it went. A member who bears a player's name is linked to them. */
export async function seedTeam(
  records: TeamRecords,
  members: readonly { user: User; role: Role }[],
): Promise<{ inviteCode: string }> {
  const db = getFirestore();
  const teamId = records.teams[0]?.id ?? '';
  const ownerId = members.find(({ role }) => role === 'owner')?.user.id;
  for (const kind of KINDS) {
    for (const some of chunk<Records[Kind]>(records[kind], 500)) {
      const batch = db.batch();
      for (const record of some) {
        const syncedAt =
          record.updatedAt < Date.now()
            ? Timestamp.fromMillis(record.updatedAt)
            : FieldValue.serverTimestamp();
        batch.set(db.doc(pathOf(kind, record)), {
          ...record,
          ...(kind === 'teams' && { ownerId }),
          syncedAt,
        });
      }
      await batch.commit();
    }
  }

  const dice = new Dice(teamId);
  const inviteCode = Array.from({ length: 6 }, () => dice.pick([...'ABCDEFGHJKMNPQRSTUVWXYZ'])).join('');
  await db.doc(`invites/${inviteCode}`).set({ code: inviteCode, teamId, createdAt: Date.now() });
  for (const {
    user: { id: userId, displayName },
    role,
  } of members) {
    const playerId = records.players.find(({ name }) => name === displayName)?.id ?? null;
    const membership: Membership = { id: `${teamId}_${userId}`, teamId, userId, displayName, role, playerId };
    await db.doc(`memberships/${membership.id}`).set(membership);
  }
  return { inviteCode };
}
