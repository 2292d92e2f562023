import type { User } from '../types/account';
import type { Unsubscribe } from './platform';

export interface AuthService {
  /** Reports the service's own session, which can take a minute on a hanging network. */
  watchUser(listener: (user: User | null) => void): Unsubscribe;
  signIn(email: string, password: string): Promise<User>;
  createAccount(email: string, password: string, displayName: string): Promise<User>;
  sendPasswordReset(email: string): Promise<void>;
  sendSignInLink(email: string): Promise<void>;
  isSignInLink(link: string): boolean;
  signInWithLink(email: string, link: string): Promise<User>;
  signOut(): Promise<void>;
}
