import { useMutation, useMutationState, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDevice, useDeviceValue } from '../context/DeviceContext';
import { useServices } from '../context/ServicesContext';
import type { AuthService } from '../services/auth';
import type { User } from '../types/account';
import type { Credentials, NewAccount } from '../types/credentials';

const SIGN_IN = ['signIn'];

type SignIn<Input> = UseMutationResult<User, Error, Input>;

function useWayIn<Input>(enter: (auth: AuthService, input: Input) => Promise<User>): SignIn<Input> {
  const { auth } = useServices();
  const device = useDevice();
  return useMutation({
    mutationKey: SIGN_IN,
    mutationFn: (input) => enter(auth, input),
    onSuccess: (lastUser) => device.update({ lastUser, linkEmail: null }),
  });
}

export function useSignIn(): SignIn<Credentials> {
  return useWayIn((auth, { email, password }) => auth.signIn(email, password));
}

export function useCreateAccount(): SignIn<NewAccount> {
  return useWayIn((auth, { email, password, displayName }) =>
    auth.createAccount(email, password, displayName),
  );
}

/** Signs in with a link and the address it was sent to. Given that address, it starts by itself, once for each link. */
export function useLinkSignIn(link: string, knownEmail: string | null): SignIn<string> {
  const signIn = useWayIn((auth, email: string) => auth.signInWithLink(email, link));
  const start = useEffectEvent(() => (knownEmail ? signIn.mutate(knownEmail) : signIn.reset()));
  useEffect(() => start(), [link]);
  return signIn;
}

/** When the signed-in user last signed in again, on whichever screen, or 0. */
export function useSignedInAgainAt(): number {
  const times = useMutationState({
    filters: { mutationKey: SIGN_IN, status: 'success' },
    select: ({ state }) => state.submittedAt,
  });
  return Math.max(0, ...times);
}

export function useSendPasswordReset(): UseMutationResult<void, Error, string> {
  const { auth } = useServices();
  return useMutation({ mutationFn: (email) => auth.sendPasswordReset(email) });
}

export function useSendSignInLink(): UseMutationResult<void, Error, string> {
  const { auth } = useServices();
  const device = useDevice();
  return useMutation({
    mutationFn: (email) => auth.sendSignInLink(email),
    onSuccess: (_, linkEmail) => device.update({ linkEmail }),
  });
}

/** The address whose sign-in link this device is waiting for. */
export function useLinkEmail(): string | null {
  return useDeviceValue('linkEmail');
}

export function useIsSignInLink(): (link: string) => boolean {
  const { auth } = useServices();
  return (link) => auth.isSignInLink(link);
}
