import type { Role } from '../../src/types/account';

interface Login {
  role: Role;
  displayName: string;
  email: string;
}

export const DEMO_PASSWORD = 'huck-it-deep';

export const DEMO_LOGINS: Login[] = [
  { role: 'owner', displayName: 'Robin Achebe', email: 'owner@brickmark.test' },
  { role: 'editor', displayName: 'Casey Lund', email: 'editor@brickmark.test' },
  { role: 'viewer', displayName: 'Maya Okafor', email: 'viewer@brickmark.test' },
];
