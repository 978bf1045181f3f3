import path from 'node:path';
import { formatPhone, type Language } from '@school-family/contract';
import { catalogues, type Catalogue } from '../../i18n/index.ts';
import { html, pageStart, type Markup } from '../../lib/html.ts';
import { linkTo } from './file-names.ts';
import type { ExportedClass, ExportedMedia, ExportedPost, ExportedRequest, Records } from './records.ts';
import { seoulDateTime } from './seoul-time.ts';

type Wording = Catalogue['download'];

function dotted(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function typed(text: string | null): Markup | null {
  return text ? html`<p class="typed">${text}</p>` : null;
}

function player(words: Wording, type: ExportedMedia['type'], file: string): Markup {
  const link = linkTo(file);
  if (type === 'photo')
    return html`<a href="${link}"><img src="${link}" alt="${words.photo}" loading="lazy" /></a>`;
  if (type === 'video') return html`<video src="${link}" controls preload="none"></video>`;
  return html`<audio src="${link}" controls preload="none"></audio>`;
}

function card(title: string | null, facts: string, ...content: (Markup | Markup[] | null)[]): Markup {
  return html`<article>
    ${title && html`<h3>${title}</h3>`}<small>${facts}</small>
    <div>${content}</div>
  </article>`;
}

function classCard(words: Wording, { name, institutionName, role, months, folder }: ExportedClass): Markup {
  const links = months.map(
    (month) => html`<li><a href="${linkTo(`${folder}/${month}/index.html`)}">${month}</a></li>`,
  );
  return card(
    name,
    dotted(institutionName, words.roles[role ?? 'left']),
    html`<ul>
      ${links}
    </ul>`,
  );
}

function requestCard(words: Wording, request: ExportedRequest): Markup {
  return card(
    dotted(words.requestTypes[request.type], request.childName),
    dotted(request.date, words.requestStates[request.withdrawnAt ? 'withdrawn' : request.state]),
    typed(dotted(request.medicineName, request.dose, request.times.join(', '))),
    typed(request.notes),
  );
}

function postCard(words: Wording, post: ExportedPost): Markup {
  const link = post.learningContentUrl;
  return card(
    post.title,
    dotted(words.postKinds[post.kind], post.authorName, seoulDateTime(post.createdAt)),
    typed(post.body),
    link ? html`<p><a href="${link}" rel="noreferrer">${link}</a></p>` : null,
    post.media.map(({ type, file }) => player(words, type, path.posix.basename(file))),
    post.comments.map(
      ({ authorName, createdAt, body }) =>
        html`<blockquote>
          <small>${dotted(authorName, seoulDateTime(createdAt))}</small>${typed(body)}
        </blockquote>`,
    ),
  );
}

export async function* indexPage(records: Records, language: Language): AsyncGenerator<string> {
  const words = catalogues[language].download;
  async function* list<Item>(
    heading: string,
    items: AsyncIterable<Item>,
    show: (item: Item) => Markup,
  ): AsyncGenerator<string> {
    yield html`<h2>${heading}</h2>`.source;
    let isEmpty = true;
    for await (const item of items) {
      isEmpty = false;
      yield show(item).source;
    }
    if (isEmpty) yield html`<small>${words.none}</small>`.source;
  }

  const { displayName, phone } = await records.profile();
  yield html`${pageStart(language, words.title)}
    <header>
      <h1>${words.title}</h1>
      <p>${dotted(displayName, formatPhone(phone))}</p>
      <small>${words.about}</small>
    </header>`.source;
  yield* list(words.classes, records.classes(), (schoolClass) => classCard(words, schoolClass));
  yield* list(words.children, records.children(), ({ name, className }) => card(name, className));
  yield* list(words.requests, records.requests(), (request) => requestCard(words, request));
  yield* list(words.recordings, records.recordings(), ({ postTitle, childName, createdAt, type, file }) =>
    card(postTitle, dotted(childName, seoulDateTime(createdAt)), player(words, type, file)),
  );
  yield* list(words.comments, records.comments(), ({ createdAt, body }) =>
    card(null, seoulDateTime(createdAt), typed(body)),
  );
  yield* list(words.uploads, records.uploads(), ({ type, file }) => player(words, type, file));
}

export async function* monthPage(
  title: string,
  posts: AsyncIterable<ExportedPost>,
  language: Language,
): AsyncGenerator<string> {
  const words = catalogues[language].download;
  yield html`${pageStart(language, title)}
    <header>
      <h1>${title}</h1>
      <a href="../../../index.html">${words.back}</a>
    </header>`.source;
  for await (const post of posts) yield postCard(words, post).source;
}
