import Constants from 'expo-constants';
import {
  createUserWithEmailAndPassword,
  isSignInWithEmailLink,
  onAuthStateChanged,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithEmailAndPassword,
  signInWithEmailLink,
  signOut,
  updateProfile,
  type ActionCodeSettings,
  type Auth,
  type User as FirebaseUser,
  type UserCredential,
} from 'firebase/auth';
import attempt from 'lodash/attempt';
import { Platform } from 'react-native';
import type { User } from '../../types/account';
import { displayNameOf } from '../../utils/displayName';
import type { AuthService } from '../auth';
import { rethrow } from './errors';

function toUser({ uid, email, displayName, metadata }: FirebaseUser): User {
  return {
    id: uid,
    email: email ?? '',
    displayName: displayNameOf({ displayName, email }),
    createdAt: Date.parse(metadata.creationTime ?? '') || 0,
  };
}

function signedIn({ user }: UserCredential): User {
  return toUser(user);
}

/** A link comes back to this site in a browser, and opens the app on a phone. */
function linkSettings(auth: Auth): ActionCodeSettings {
  if (Platform.OS === 'web') return { url: window.location.origin, handleCodeInApp: true };
  const bundleId = Constants.expoConfig?.ios?.bundleIdentifier;
  const packageName = Constants.expoConfig?.android?.package;
  return {
    url: `https://${auth.config.authDomain}`,
    handleCodeInApp: true,
    iOS: bundleId ? { bundleId } : undefined,
    android: packageName ? { packageName } : undefined,
  };
}

export function createAuthService(auth: Auth): AuthService {
  return {
    watchUser: (listener) => onAuthStateChanged(auth, (user) => listener(user && toUser(user))),
    signIn: (email, password) => signInWithEmailAndPassword(auth, email, password).then(signedIn, rethrow),
    createAccount: async (email, password, displayName) => {
      const { user } = await createUserWithEmailAndPassword(auth, email, password).catch(rethrow);
      // The account exists by now, so after a failure here a second try would find its address taken.
      await updateProfile(user, { displayName }).catch(() => undefined);
      return { ...toUser(user), displayName };
    },
    sendPasswordReset: (email) => sendPasswordResetEmail(auth, email).catch(rethrow),
    sendSignInLink: (email) => sendSignInLinkToEmail(auth, email, linkSettings(auth)).catch(rethrow),
    // The SDK throws on a broken escape, as in a link that was cut short.
    isSignInLink: (link) => attempt(isSignInWithEmailLink, auth, link) === true,
    signInWithLink: (email, link) => signInWithEmailLink(auth, email, link).then(signedIn, rethrow),
    signOut: () => signOut(auth).catch(rethrow),
  };
}
