import { useContext } from 'react';
import { SessionContext, useSession } from '../context/SessionContext';
import type { User } from '../types/account';

export function useIsSignedIn(): boolean {
  return useContext(SessionContext) !== null;
}

export function useUser(): User {
  return useSession().user;
}
