import { api, languageNames, languages, type Language } from '@school-family/contract';
import type { Config } from '../../config/config.ts';
import { catalogues } from '../../i18n/index.ts';
import type { Topic } from '../../i18n/page-wording.ts';
import { html, pageStart, type Markup } from '../../lib/html.ts';

/** Names both a page's endpoint and its part of the catalogue. */
type PageName = 'privacyPage' | 'termsPage' | 'deleteAccountPage';

interface Page {
  name: PageName;
  action?(language: Language): Markup;
  related: PageName;
}

const othersThan = (language: Language): Language[] => languages.filter((other) => other !== language);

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
  const words = catalogues[language];
  const { title, lead, topics } = words[page.name];
  const { appName, contact, noContact } = words.pages;
  return html`<section id="${language}" lang="${language}">
    <header>
      <small>${appName}</small>
      <h1>${title}</h1>
      ${othersThan(language).map((other) => html`<a href="#${other}" lang="${other}">${languageNames[other]}</a> `)}
    </header>
    <p>${lead}</p>
    ${page.action?.(language)} ${topics.map(topic)}
    <div id="contact-${language}">
      ${topic({ heading: contact, points: [config.operatorContact ?? noContact] })}
    </div>
    <p><a href="${api[page.related].path}?lang=${language}">${words[page.related].title}</a></p>
  </section>`;
}

/** One page holds every language, the reader's first. */
function render(page: Page, config: Config, first: Language): string {
  const words = catalogues[first];
  const sections = [first, ...othersThan(first)].map((language) => section(page, config, language));
  return html`${pageStart(first, `${words[page.name].title} · ${words.pages.appName}`)}
    <main>${sections}</main>`.source;
}

export function termsPage(config: Config, first: Language): string {
  return render({ name: 'termsPage', related: 'privacyPage' }, config, first);
}

export function privacyPage(config: Config, first: Language): string {
  return render({ name: 'privacyPage', related: 'deleteAccountPage' }, config, first);
}

/** Leads into the web build's own flow, so that there is one way to sign in and one to delete. */
export function deleteAccountPage(config: Config, first: Language): string {
  const action = (language: Language): Markup =>
    html`<a class="button" href="/app/delete-account?lang=${language}"
      >${catalogues[language].pages.start}</a
    >`;
  return render({ name: 'deleteAccountPage', action, related: 'privacyPage' }, config, first);
}
