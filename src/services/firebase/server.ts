import { httpsCallable, type Functions } from 'firebase/functions';
import { DELETE_ACCOUNT_SECONDS, type CallInput, type CallName, type CallResults } from '../../types/calls';
import type { ServerService } from '../server';
import { rethrow } from './errors';

const USUAL_SECONDS = 20;

export function createServerService(functions: Functions): ServerService {
  return {
    call: async <N extends CallName>(name: N, input: CallInput<N>): Promise<CallResults[N]> => {
      const timeout = 1000 * (name === 'deleteAccount' ? DELETE_ACCOUNT_SECONDS : USUAL_SECONDS);
      const callable = httpsCallable<CallInput<N>, CallResults[N]>(functions, name, { timeout });
      return (await callable(input).catch(rethrow)).data;
    },
  };
}
