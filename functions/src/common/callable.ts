import type { DecodedIdToken } from 'firebase-admin/auth';
import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/v2/https';
import type { z } from 'zod';
import { callSchemas, type CallName, type CallResults } from '../../../src/types/calls';
import { refusal } from './refusal';

type Inputs = { [N in CallName]: z.output<(typeof callSchemas)[N]> };

const schemas: { [N in CallName]: z.ZodType<Inputs[N]> } = callSchemas;

/** A callable whose handler runs only with a verified token and input that fits the call's schema. */
export function callable<N extends CallName>(
  name: N,
  handle: (input: Inputs[N], token: DecodedIdToken) => Promise<CallResults[N]>,
  options: CallableOptions<unknown> = {},
): CallableFunction<unknown, Promise<CallResults[N]>> {
  return onCall<unknown, Promise<CallResults[N]>>(options, async (request) => {
    if (!request.auth) throw refusal('signedOut');
    const input = schemas[name].safeParse(request.data);
    if (!input.success) throw refusal('badInput');
    return handle(input.data, request.auth.token);
  });
}
