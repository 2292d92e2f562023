import type { TextInputProps } from 'react-native';

/** For text that the keyboard must leave as it was typed. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } satisfies TextInputProps;

/** The return key moves to another field, and the keyboard stays up. */
export function returnMovesOn(focusNext: () => void): TextInputProps {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNext };
}

/** The return key does what the form's button does, and like it does nothing while a request is under way. */
export function returnSubmits(submit: () => void, busy = false): TextInputProps {
  return { enterKeyHint: 'go', onSubmitEditing: busy ? undefined : () => submit() };
}
