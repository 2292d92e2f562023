export const auth = { signIn: 'Sign in', email: 'E-mail', password: 'Password' } as const;
