import { deleteAccountPage } from './delete-account-page.ts';
import { download } from './download.ts';
import { pages } from './pages.ts';
import { privacyPage } from './privacy-page.ts';
import { roster } from './roster.ts';
import { slips } from './slips.ts';
import { termsPage } from './terms-page.ts';
import { texts } from './texts.ts';

export const en = { deleteAccountPage, download, pages, privacyPage, roster, slips, termsPage, texts };

/** All that the server says in one language. */
export type Catalogue = typeof en;
