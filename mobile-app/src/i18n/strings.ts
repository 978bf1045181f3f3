import * as auth from './auth';
import * as classes from './classes';
import * as common from './common';
import * as deletion from './deletion';
import * as inbox from './inbox';
import * as invite from './invite';
import * as learning from './learning';
import * as media from './media';
import * as posts from './posts';
import * as requests from './requests';
import * as roster from './roster';
import * as settings from './settings';

export const features = {
  common,
  auth,
  classes,
  deletion,
  inbox,
  invite,
  learning,
  media,
  posts,
  requests,
  roster,
  settings,
};

export type Strings = { [Name in keyof typeof features]: (typeof features)[Name]['en'] };

export function stringsIn(language: 'en' | 'ko'): Strings {
  return Object.fromEntries(
    Object.entries(features).map(([name, file]) => [name, file[language]]),
  ) as Strings;
}
