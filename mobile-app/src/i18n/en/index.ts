import { enUS } from 'date-fns/locale/en-US';
import { auth } from './auth';
import { classes } from './classes';
import { common } from './common';
import { deletion } from './deletion';
import { documents } from './documents';
import { home } from './home';
import { inbox } from './inbox';
import { invite } from './invite';
import { learning } from './learning';
import { letter } from './letter';
import { media } from './media';
import { moderation } from './moderation';
import { posts } from './posts';
import { reads } from './reads';
import { requests } from './requests';
import { roster } from './roster';
import { settings } from './settings';
import { slips } from './slips';
import { system } from './system';

export const en = {
  strings: {
    common,
    auth,
    classes,
    deletion,
    documents,
    home,
    inbox,
    invite,
    learning,
    letter,
    media,
    moderation,
    posts,
    reads,
    requests,
    roster,
    settings,
    slips,
    system,
  },
  dates: {
    locale: enUS,
    time: 'h:mm a',
    date: 'EEE, MMM d',
    dateWithYear: 'MMM d, yyyy',
    month: 'MMMM yyyy',
    comma: ', ',
  },
};

/** All that the app says in one language. */
export type Catalogue = typeof en;
export type Strings = Catalogue['strings'];
