import { once } from 'node:events';
import {
  createServer,
  request,
  type IncomingMessage,
  type RequestOptions,
  type ServerResponse,
} from 'node:http';
import { pipeline } from 'node:stream/promises';
import { buffer } from 'node:stream/consumers';
import { removeAbandonedListeners } from './abandonedListeners';

const FORM = { 'content-type': 'application/x-www-form-urlencoded' };

/**
 * The Firestore emulator can fail to tell a listener of a write that commits while that listener opens.
 * Both are POST requests, so this proxy has each one answered before the next goes. The result stops it.
 */
export async function takeTurns(host: string, port: number, emulatorPort: number): Promise<() => void> {
  let turn: Promise<unknown> = Promise.resolve();
  const forward = (options: RequestOptions, body: Buffer | string): Promise<IncomingMessage> => {
    const send = async (): Promise<IncomingMessage> =>
      (await once(request({ ...options, host: '127.0.0.1', port: emulatorPort }).end(body), 'response'))[0];
    if (options.method !== 'POST') return send();
    const answering = turn.then(send);
    turn = answering.catch(() => undefined);
    return answering;
  };
  const watch = removeAbandonedListeners((path, form) => {
    forward({ method: 'POST', path, headers: FORM }, form)
      .then(buffer)
      .catch(() => undefined);
  });
  const relay = async (asked: IncomingMessage, reply: ServerResponse): Promise<void> => {
    const { method, url: path = '', headers } = asked;
    const body = await buffer(asked);
    watch(path, body, reply);
    const answer = await forward({ method, path, headers }, body);
    reply.writeHead(answer.statusCode ?? 502, answer.headers).flushHeaders();
    await pipeline(answer, reply);
  };
  const proxy = createServer((asked, reply) => void relay(asked, reply).catch(() => reply.destroy()));
  await once(proxy.listen(port, host), 'listening');
  return () => proxy.close().closeAllConnections();
}
