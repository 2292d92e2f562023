export const validation = {
  invalid: 'Check this entry.',
  nameRequired: 'Enter a name.',
  nameTooLong: 'Use 40 characters or fewer.',
  noteTooLong: 'Use 500 characters or fewer.',
  numberRange: 'Enter a number from 0 to 99.',
  numberTaken: 'An active player already wears this number.',
  gameToRange: 'Enter a score from 1 to 25.',
  codeLength: 'A code has 6 letters and digits.',
  emailInvalid: 'Enter an e-mail address, like name@example.com.',
  passwordRequired: 'Enter your password.',
  passwordShort: 'Use 6 characters or more.',
  linkInvalid: 'Paste the whole link from the e-mail.',
} as const;
