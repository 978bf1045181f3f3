import { api, type Language } from '@school-family/contract';
import type { Config } from '../../config/config.ts';
import { html, pageStart, type Markup } from '../../lib/html.ts';
import { deleteAccountWording } from './delete-account.wording.ts';
import { privacyWording, type PageWording, type Topic } from './privacy.wording.ts';

const labels = {
  en: {
    appName: 'School Family',
    language: 'English',
    contact: 'Contact the operator',
    noContact: 'Ask the school or kindergarten that invited you.',
    start: 'Continue with my phone number',
  },
  ko: {
    appName: '스쿨패밀리',
    language: '한국어',
    contact: '운영자 문의',
    noContact: '초대한 학교나 유치원에 문의해 주세요.',
    start: '전화번호로 계속하기',
  },
};

interface Page {
  wording: Record<Language, PageWording>;
  action?(language: Language): Markup;
  related: { path: string; wording: Record<Language, PageWording> };
}

const otherThan = (language: Language): Language => (language === 'ko' ? 'en' : 'ko');

function topic({ heading, points }: Topic): Markup {
  const shown = points.map((point) =>
    typeof point === 'string'
      ? html`<p>${point}</p>`
      : html`<article>
          <h3>${point[0]}</h3>
          <p>${point[1]}</p>
        </article>`,
  );
  return html`<h2>${heading}</h2>
    ${shown}`;
}

function section(page: Page, config: Config, language: Language): Markup {
  const { title, lead, topics } = page.wording[language];
  const { appName, contact, noContact } = labels[language];
  const other = otherThan(language);
  return html`<section id="${language}" lang="${language}">
    <header>
      <small>${appName}</small>
      <h1>${title}</h1>
      <a href="#${other}" lang="${other}">${labels[other].language}</a>
    </header>
    <p>${lead}</p>
    ${page.action?.(language)} ${topics.map(topic)}
    ${topic({ heading: contact, points: [config.operatorContact ?? noContact] })}
    <p><a href="${page.related.path}?lang=${language}">${page.related.wording[language].title}</a></p>
  </section>`;
}

/** One page holds both languages, the reader's first. */
function render(page: Page, config: Config, first: Language): string {
  const sections = [first, otherThan(first)].map((language) => section(page, config, language));
  return html`${pageStart(first, `${page.wording[first].title} · ${labels[first].appName}`)}
    <main>${sections}</main>`.source;
}

export function privacyPage(config: Config, first: Language): string {
  const related = { path: api.deleteAccountPage.path, wording: deleteAccountWording };
  return render({ wording: privacyWording, related }, config, first);
}

/** Leads into the web build's own flow, so that there is one way to sign in and one to delete. */
export function deleteAccountPage(config: Config, first: Language): string {
  const action = (language: Language): Markup =>
    html`<a class="button" href="/app/delete-account">${labels[language].start}</a>`;
  const related = { path: api.privacyPage.path, wording: privacyWording };
  return render({ wording: deleteAccountWording, action, related }, config, first);
}
