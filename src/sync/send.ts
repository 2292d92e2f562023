import type { CloudService } from '../services/cloud';
import { ServiceError } from '../services/errors';
import type { ServerService } from '../services/server';
import { unsentEntries, type Entry, type Ledger, type LedgerKey } from '../store/ledger';
import type { Store } from '../store/store';
import { canEdit, type Membership } from '../types/account';
import { withDeadline } from './deadline';
import { markAccepted, markRejected, refOf, writeFor } from './merge';
import { receive } from './receive';

/** The rules may look up at most this many documents for one batch. */
const BATCH_SIZE = 20;

export interface SendContext {
  store: Store;
  cloud: CloudService;
  server: ServerService;
  isActive: () => boolean;
  /** Called when a refusal shows that the user's role has changed. */
  onMembership: (teamId: string, membership: Membership | null) => Promise<void>;
}

/** False when the server refuses. It rejects when the server could not be asked. */
async function isAccepted({ store }: SendContext, request: Promise<unknown>): Promise<boolean> {
  try {
    await withDeadline(store.env.clock, request);
    return true;
  } catch (error) {
    if (!(error instanceof ServiceError)) throw error;
    if (error.code === 'permission-denied' || error.reason === 'teamIdTaken' || error.reason === 'badInput')
      return false;
    throw error;
  }
}

function change(
  { store, isActive }: SendContext,
  key: LedgerKey,
  revise: (ledger: Ledger) => Ledger,
): Promise<void> {
  return store.using(key, (ledger) => {
    if (ledger && isActive()) store.put(revise(ledger));
  });
}

/** A refused record is usually just older than the cloud's. If merging with that changes nothing, it was rejected. */
async function sendSingly(context: SendContext, key: LedgerKey, entry: Entry): Promise<void> {
  const { store, cloud, isActive } = context;
  if (await isAccepted(context, cloud.write([writeFor(entry)]))) {
    return change(context, key, (ledger) => markAccepted(ledger, [entry]));
  }
  const record = await withDeadline(store.env.clock, cloud.read(refOf(entry)));
  if (record) await receive(store, record.teamId, [{ ...entry, record } as Entry], isActive);
  await change(context, key, (ledger) => markRejected(ledger, [entry]));
}

/** Sends a ledger's next batch. It rejects when the server could not be reached, and then loses nothing. */
export async function sendBatch(context: SendContext, key: LedgerKey): Promise<void> {
  const { store, cloud, server } = context;
  const unsent = await store.using(key, (ledger) => (ledger ? unsentEntries(ledger) : []));
  const batch = unsent.filter(({ record }) => !record.unsent?.rejected).slice(0, BATCH_SIZE);
  const [first] = batch;
  if (!first) return;

  if (first.kind === 'teams' && first.record.unsent?.createdAs !== undefined) {
    const { id, name, division, seasonStartMonth, createdAt, deviceId } = first.record;
    const team = {
      id,
      name,
      division,
      seasonStartMonth,
      createdAt,
      deviceId,
      updatedAt: first.record.unsent.createdAs,
    };
    const mark = (await isAccepted(context, server.call('createTeam', team))) ? markAccepted : markRejected;
    return change(context, key, (ledger) => mark(ledger, [first]));
  }

  if (await isAccepted(context, cloud.write(batch.map(writeFor)))) {
    return change(context, key, (ledger) => markAccepted(ledger, batch));
  }
  const { teamId } = first.record;
  const membership = await withDeadline(store.env.clock, cloud.readMembership(teamId, store.env.userId));
  if (!canEdit(membership?.role)) return context.onMembership(teamId, membership);
  await Promise.all(batch.map((entry) => sendSingly(context, key, entry)));
}
