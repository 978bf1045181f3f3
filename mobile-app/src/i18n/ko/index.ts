import { ko as korean } from 'date-fns/locale/ko';
import { auth } from './auth';
import { classes } from './classes';
import { common } from './common';
import { deletion } from './deletion';
import { inbox } from './inbox';
import { invite } from './invite';
import { learning } from './learning';
import { media } from './media';
import { moderation } from './moderation';
import { posts } from './posts';
import { requests } from './requests';
import { roster } from './roster';
import { settings } from './settings';
import { slips } from './slips';

export const ko = {
  strings: {
    common,
    auth,
    classes,
    deletion,
    inbox,
    invite,
    learning,
    media,
    moderation,
    posts,
    requests,
    roster,
    settings,
    slips,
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
