/**
 * The Firestore emulator never tells a listener of a write that commits while that listener opens.
 * Both are POST requests, so this `fetch` lets each one end before the next begins.
 */
export function takeTurns(send: typeof fetch): typeof fetch {
  let turn: Promise<unknown> = Promise.resolve();
  return (input, init) => {
    const request = new Request(input, init);
    if (request.method !== 'POST') return send(request);
    const response = turn.then(() => send(request));
    turn = response.then((answer) => answer.clone().text()).catch(() => undefined);
    return response;
  };
}
