import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { CallInput, CallName, CallResults } from '../types/calls';

export type Call<N extends CallName> = UseMutationResult<CallResults[N], Error, CallInput<N>>;

/** `onSuccess` runs even if the screen has closed by then. */
export function useCall<N extends CallName>(
  name: N,
  onSuccess?: (result: CallResults[N], input: CallInput<N>) => void,
): Call<N> {
  const { server } = useServices();
  return useMutation({ mutationFn: (input: CallInput<N>) => server.call(name, input), onSuccess });
}
