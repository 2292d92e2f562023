import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { buffer } from 'node:stream/consumers';

async function forward(asked: IncomingMessage, body: Buffer, port: number): Promise<IncomingMessage> {
  const { method, url: path, headers } = asked;
  const [answer] = await once(
    request({ host: '127.0.0.1', port, method, path, headers }).end(body),
    'response',
  );
  return answer;
}

/**
 * The Firestore emulator can fail to tell a listener of a write that commits while that listener opens.
 * Both are POST requests, so this proxy has each one answered before the next goes. The result stops it.
 */
export async function takeTurns(host: string, port: number, emulatorPort: number): Promise<() => void> {
  let turn: Promise<unknown> = Promise.resolve();
  const relay = async (asked: IncomingMessage, reply: ServerResponse): Promise<void> => {
    const body = await buffer(asked);
    const send = (): Promise<IncomingMessage> => forward(asked, body, emulatorPort);
    const answering = asked.method === 'POST' ? turn.then(send) : send();
    if (asked.method === 'POST') turn = answering.catch(() => undefined);
    const answer = await answering;
    reply.writeHead(answer.statusCode ?? 502, answer.headers).flushHeaders();
    await pipeline(answer, reply);
  };
  const proxy = createServer((asked, reply) => void relay(asked, reply).catch(() => reply.destroy()));
  await once(proxy.listen(port, host), 'listening');
  return () => proxy.close().closeAllConnections();
}
