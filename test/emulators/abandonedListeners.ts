import type { ServerResponse } from 'node:http';
import { setTimeout } from 'node:timers';

/** A client that is still there has a request open, or makes the next one at once. */
const SILENT_MS = 4000;

/** A WebChannel, as far as its client's requests have shown it. */
interface Channel {
  openRequests: number;
  nextRequestId: number;
  messagesSent: number;
  targetIds: Set<number>;
  timer?: NodeJS.Timeout;
}

function noteMessages(channel: Channel, query: URLSearchParams, form: URLSearchParams): void {
  if (!form.has('ofs')) return;
  channel.nextRequestId = Number(query.get('RID')) + 1;
  channel.messagesSent = Math.max(channel.messagesSent, Number(form.get('ofs')) + Number(form.get('count')));
  for (const [name, value] of form) {
    if (!name.endsWith('___data__')) continue;
    const { addTarget, removeTarget } = JSON.parse(value);
    if (addTarget) channel.targetIds.add(addTarget.targetId);
    channel.targetIds.delete(removeTarget);
  }
}

function removals({ messagesSent, targetIds }: Channel, database: string | null): string {
  const form = new URLSearchParams({ count: String(targetIds.size), ofs: String(messagesSent) });
  for (const [at, removeTarget] of [...targetIds].entries()) {
    form.set(`req${at}___data__`, JSON.stringify({ database, removeTarget }));
  }
  return form.toString();
}

/**
 * The Firestore emulator keeps the listeners of a page that has closed, and each of them slows every later write.
 * Shown every request, the result removes a silent client's listeners through `post`, and ends its channel.
 */
export function removeAbandonedListeners(
  post: (path: string, form: string) => void,
): (path: string, body: Buffer, reply: ServerResponse) => void {
  const channels = new Map<string, Channel>();
  return (path, body, reply) => {
    const { pathname, searchParams: query } = new URL(path, 'http://emulator');
    const id = query.get('SID');
    if (!id || !pathname.endsWith('/Listen/channel')) return;
    // The request that opens a channel has no id yet. Its listener, the cheap one on memberships, stays.
    const channel = channels.get(id) ?? {
      openRequests: 0,
      nextRequestId: 0,
      messagesSent: 1,
      targetIds: new Set(),
    };
    channels.set(id, channel);
    channel.openRequests += 1;
    clearTimeout(channel.timer);
    noteMessages(channel, query, new URLSearchParams(body.toString()));

    const end = (): void => {
      const database = query.get('database');
      const address = `${pathname}?VER=8&database=${database}&SID=${encodeURIComponent(id)}`;
      channels.delete(id);
      post(`${address}&RID=${channel.nextRequestId}&AID=0`, removals(channel, database));
      post(`${address}&RID=${channel.nextRequestId + 1}&TYPE=terminate`, '');
    };
    reply.once('close', () => {
      channel.openRequests -= 1;
      if (channel.openRequests === 0) channel.timer = setTimeout(end, SILENT_MS).unref();
    });
  };
}
