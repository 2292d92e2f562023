import { t } from '.';
import { validation } from './en/validation';

/** Puts a schema's message, which is a key of the validation strings, into words. */
export function validationText(message = ''): string {
  return t(`validation.${message in validation ? (message as keyof typeof validation) : 'invalid'}`);
}
