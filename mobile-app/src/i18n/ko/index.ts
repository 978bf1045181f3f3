import { ko as korean } from 'date-fns/locale/ko';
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

export const ko = {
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
    locale: korean,
    time: 'a h:mm',
    date: 'M월 d일 (EEE)',
    dateWithYear: 'yyyy년 M월 d일',
    month: 'yyyy년 M월',
    comma: ' ',
  },
};
