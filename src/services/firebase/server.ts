import { httpsCallable, type Functions } from 'firebase/functions';
import type { CallInput, CallName, CallResults } from '../../types/calls';
import type { ServerService } from '../server';
import { rethrow } from './errors';

const TIMEOUT_MS = 20_000;

export function createServerService(functions: Functions): ServerService {
  return {
    call: async <N extends CallName>(name: N, input: CallInput<N>): Promise<CallResults[N]> => {
      const callable = httpsCallable<CallInput<N>, CallResults[N]>(functions, name, { timeout: TIMEOUT_MS });
      return (await callable(input).catch(rethrow)).data;
    },
  };
}
