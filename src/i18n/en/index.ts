import { account } from './account';
import { attendance } from './attendance';
import { auth } from './auth';
import { common } from './common';
import { csv } from './csv';
import { feed } from './feed';
import { games } from './games';
import { imports } from './imports';
import { members } from './members';
import { plays } from './plays';
import { profile } from './profile';
import { recap } from './recap';
import { roster } from './roster';
import { settings } from './settings';
import { sharing } from './sharing';
import { stats } from './stats';
import { sync } from './sync';
import { teams } from './teams';
import { tracker } from './tracker';
import { validation } from './validation';

export const en = {
  account,
  attendance,
  auth,
  common,
  csv,
  feed,
  games,
  imports,
  members,
  plays,
  profile,
  recap,
  roster,
  settings,
  sharing,
  stats,
  sync,
  teams,
  tracker,
  validation,
} as const;
