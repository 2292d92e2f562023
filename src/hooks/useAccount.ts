import { useMutation, useMutationState, type UseMutationResult } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import type { CallInput } from '../types/calls';

const DELETE_ACCOUNT = ['deleteAccount'];

function useEndSession(): () => Promise<void> {
  const { auth } = useServices();
  const device = useDevice();
  return () => {
    // The device goes first, since on a hanging network the service can take a minute.
    device.update({ lastUser: null, linkEmail: null });
    return auth.signOut();
  };
}

/** The account's records stay on the device, for when it signs in again. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { store } = useSession();
  const endSession = useEndSession();
  return useMutation({ mutationFn: () => store.flush().then(endSession) });
}

export function useDeleteAccount(): UseMutationResult<void, Error, CallInput<'deleteAccount'>> {
  const { account } = useSession();
  const endSession = useEndSession();
  return useMutation({
    mutationKey: DELETE_ACCOUNT,
    mutationFn: (input) => account.delete(input).then(endSession),
  });
}

/** An account was just deleted, and nobody has signed in since. */
export function useWasAccountDeleted(): boolean {
  return useMutationState({ filters: { mutationKey: DELETE_ACCOUNT, status: 'success' } }).length > 0;
}
