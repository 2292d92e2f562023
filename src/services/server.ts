import type { CallInput, CallName, CallResults } from '../types/calls';

export interface ServerService {
  /** A call that rejects as slow or unreachable may still have run. Every call is safe to repeat. */
  call<N extends CallName>(name: N, input: CallInput<N>): Promise<CallResults[N]>;
}
