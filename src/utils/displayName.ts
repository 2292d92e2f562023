import { MAX_NAME_LENGTH } from '../types/fields';

interface Named {
  displayName?: string | null;
  email?: string | null;
}

/** Someone who signed in by link has no name, so the local part of their address stands in. */
export function displayNameOf({ displayName, email }: Named): string {
  const name = displayName?.trim() || email?.split('@')[0] || '';
  return [...name].slice(0, MAX_NAME_LENGTH).join('').trimEnd();
}
