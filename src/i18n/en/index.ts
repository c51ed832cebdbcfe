import { account } from './account';
import { activity } from './activity';
import { auth } from './auth';
import { backup } from './backup';
import { billing } from './billing';
import { crash } from './crash';
import { csv } from './csv';
import { deletion } from './deletion';
import { entry } from './entry';
import { home } from './home';
import { insights } from './insights';
import { lock } from './lock';
import { profile } from './profile';
import { receipt } from './receipt';
import { recentlyDeleted } from './recentlyDeleted';
import { reminders } from './reminders';
import { settings } from './settings';
import { shared } from './shared';
import { shell } from './shell';
import { statement } from './statement';

export const en = {
  account,
  activity,
  auth,
  backup,
  billing,
  crash,
  csv,
  deletion,
  entry,
  home,
  insights,
  lock,
  profile,
  receipt,
  recentlyDeleted,
  reminders,
  settings,
  shared,
  shell,
  statement,
};
