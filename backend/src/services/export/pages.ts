import { formatPhone, type Language } from '@school-family/contract';
import { catalogues, type Catalogue } from '../../i18n/index.ts';
import { html, pageStart, type Markup } from '../../lib/html.ts';
import { linkTo } from './file-names.ts';
import type { ExportedClass, ExportedFile, ExportedPost, Records } from './records.ts';
import { seoulDateTime } from './seoul-time.ts';

type Wording = Catalogue['download'];

function dotted(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function typed(text: string | null): Markup | null {
  return text ? html`<p class="typed">${text}</p>` : null;
}

/** `root` leads from the page to the top of the ZIP. */
function player(words: Wording, { type, file, name }: ExportedFile, root = ''): Markup {
  const link = root + linkTo(file);
  if (type === 'document') return html`<p><a href="${link}">${name}</a></p>`;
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

function quote(source: string, text: string): Markup {
  return html`<blockquote><small>${source}</small>${typed(text)}</blockquote>`;
}

function requestCard(words: Wording, request: Records['requests'][number]): Markup {
  const ending = request.cancelReason ? 'cancelled' : 'withdrawn';
  return card(
    dotted(words.requestTypes[request.type], request.childName),
    dotted(
      request.date,
      request.parentName,
      words.requestStates[request.withdrawnAt ? ending : request.state],
    ),
    typed(dotted(request.medicineName, request.dose, request.times.join(', '))),
    typed(request.notes),
    request.reply ? quote(words.roles.teacher, request.reply) : null,
  );
}

function answerCard({ children }: Records, answer: Records['answers'][number]): Markup {
  const childName = children.find(({ id }) => id === answer.childId)?.name;
  return card(
    answer.title,
    dotted(childName, answer.answeredBy, seoulDateTime(answer.answeredAt)),
    answer.lines.map((line) => quote(line.prompt, line.answer)),
  );
}

const MONTH_TO_ROOT = '../../../';

function postCard(words: Wording, post: ExportedPost): Markup {
  const link = post.learningContentUrl;
  return card(
    post.title,
    dotted(
      words.postKinds[post.kind],
      post.authorName,
      seoulDateTime(post.publishAt ?? post.createdAt),
      post.publishAt && words.scheduled,
    ),
    typed(post.editedSinceLeaving ? words.editedSinceLeaving : post.body),
    link ? html`<p><a href="${link}" rel="noreferrer">${link}</a></p>` : null,
    [...post.documents, ...post.media].map((item) => player(words, item, MONTH_TO_ROOT)),
    (post.questions ?? []).map(({ prompt, options }) =>
      quote(words.question, dotted(prompt, options?.join(' / '))),
    ),
    post.comments.map(({ authorName, createdAt, body }) =>
      quote(dotted(authorName, seoulDateTime(createdAt)), body),
    ),
  );
}

export function indexPage(records: Records, language: Language): string {
  const words = catalogues[language].download;
  const sections = {
    classes: records.classes.map((schoolClass) => classCard(words, schoolClass)),
    children: records.children.map(({ name, className }) => card(name, className)),
    answers: records.answers.map((answer) => answerCard(records, answer)),
    requests: records.requests.map((request) => requestCard(words, request)),
    recordings: records.recordings.map((recording) =>
      card(
        recording.postTitle,
        dotted(recording.childName, seoulDateTime(recording.createdAt)),
        player(words, recording),
      ),
    ),
    comments: records.comments.map(({ createdAt, body }) =>
      card(null, seoulDateTime(createdAt), typed(body)),
    ),
    uploads: records.uploads.map((upload) => player(words, upload)),
  } satisfies Record<keyof Wording['sections'], Markup[]>;
  const { displayName, phone } = records.profile;
  return html`${pageStart(language, words.title)}
    <header>
      <h1>${words.title}</h1>
      <p>${dotted(displayName, phone && formatPhone(phone))}</p>
      <small>${words.about}</small>
    </header>
    ${Object.entries(sections).map(
      ([name, items]) =>
        html`<h2>${words.sections[name as keyof typeof sections]}</h2>
          ${items.length > 0 ? items : html`<small>${words.none}</small>`}`,
    )}`.source;
}

export function monthPage(title: string, posts: ExportedPost[], language: Language): string {
  const words = catalogues[language].download;
  return html`${pageStart(language, title)}
    <header>
      <h1>${title}</h1>
      <a href="${MONTH_TO_ROOT}index.html">${words.back}</a>
    </header>
    ${posts.map((post) => postCard(words, post))}`.source;
}
