// A made-up school, played through the API of the release that is being recorded.
import assert from 'node:assert/strict';
import { fileForm, fixture, photo } from '../../support/media.ts';
import type { SmsSink } from '../../support/sms-sink.ts';

export async function signIn(url: string, sms: SmsSink, displayName: string) {
  const person = { id: '', phone: sms.newPhone(), accessToken: '', refreshToken: '', send, upload, prove };
  async function send(method: string, path: string, body?: object) {
    const isForm = body instanceof FormData;
    const response = await fetch(url + path, {
      method,
      body: isForm ? body : body && JSON.stringify(body),
      headers: {
        Authorization: `Bearer ${person.accessToken}`,
        'Idempotency-Key': crypto.randomUUID(),
        ...(body && !isForm && { 'Content-Type': 'application/json' }),
      },
    });
    const { data, error } = await response.json();
    assert(response.ok, `${method} ${path}: ${JSON.stringify(error)}`);
    return data;
  }
  async function upload(type: string, bytes: Buffer): Promise<string> {
    const announced = { type, sizeBytes: bytes.length, mimeType: 'application/octet-stream' };
    const { uploadId } = await send('POST', '/media/upload-init', announced);
    await send('PUT', `/media/${uploadId}`, fileForm(bytes));
    return (await send('POST', '/media/complete', { uploadId })).id;
  }
  async function prove(phone: string) {
    await send('POST', '/auth/otp', { phone });
    return { phone, code: sms.codeFor(phone) };
  }
  const { user, accessToken, refreshToken } = await send('POST', '/auth/verify', await prove(person.phone));
  Object.assign(person, { id: user.id, accessToken, refreshToken });
  await send('PATCH', '/me', { displayName });
  return person;
}
type Account = Awaited<ReturnType<typeof signIn>>;

const NAMES = {
  teacher: '박선생',
  coTeacher: '최선생',
  mother: '민준 엄마',
  father: '민준 아빠',
  namesakeMother: '다른 민준 엄마',
  twinsMother: '쌍둥이 엄마',
  unlistedParent: 'Nguyễn Lan',
  removedGuardian: '지우 아빠',
  departedFamily: '하늘 엄마',
  invitee: '서아 엄마',
  blocker: '모르는 사람',
  deleter: 'Zqdeleted',
};

/** `backUp` is called before the last steps, which are all of the kinds that the journal repeats. */
export async function playSchool(url: string, sms: SmsSink, backUp: () => Promise<void>) {
  const people = {} as Record<keyof typeof NAMES, Account>;
  for (const [role, name] of Object.entries(NAMES)) people[role] = await signIn(url, sms, name);
  const { teacher, coTeacher, mother, father, namesakeMother, twinsMother, unlistedParent } = people;
  const { removedGuardian, departedFamily, invitee, blocker, deleter } = people;

  const createClass = async (name: string) =>
    `/classes/${(await teacher.send('POST', '/classes', { name, institutionName: '햇살유치원' })).id}`;
  const family = (childName: string, ...guardians: { phone: string }[]) => ({
    childName,
    phones: guardians.map(({ phone }) => phone),
  });
  async function join(person: Account, childName: string): Promise<string> {
    const [{ id }] = await person.send('GET', '/invitations');
    return (await person.send('POST', `/invitations/${id}/join`, { childName })).children[0]?.id;
  }
  const picture = async (person: Account, colour: string) => person.upload('photo', await photo({ colour }));

  const lastYear = await createClass('새싹반');
  await teacher.send('POST', `${lastYear}/invitations`, { rows: [family('김민준', mother)] });
  await join(mother, '김민준');
  await teacher.send('POST', `${lastYear}/posts`, { kind: 'news', body: '한 해 동안 고마웠습니다.' });
  await teacher.send('POST', `${lastYear}/archive`);

  const room = await createClass('해바라기반');
  const invite = (body: object) => teacher.send('POST', `${room}/invitations`, body);
  await invite({ rows: [family('최선생', coTeacher)], role: 'teacher' });
  await invite({
    rows: [
      family('김민준', mother, father),
      family('김민준', namesakeMother),
      family('이지우', twinsMother, removedGuardian),
      family('이지호', twinsMother),
      family('정하늘', departedFamily),
      family('한서아', invitee, { phone: sms.newPhone() }),
      family('Zqchild', deleter),
    ],
  });
  const [, , wrongNumber] = await invite({ phones: [unlistedParent.phone, blocker.phone, sms.newPhone()] });
  await join(coTeacher, '최선생');
  const [minjun] = [await join(mother, '김민준'), await join(father, '김민준')];
  const [jiwoo] = [await join(removedGuardian, '이지우'), await join(twinsMother, '이지우')];
  const [namesake, haneul] = [await join(namesakeMother, '김민준'), await join(departedFamily, '정하늘')];
  await join(unlistedParent, 'Nguyễn An');
  await join(deleter, 'Zqchild');
  const [unwanted] = await blocker.send('GET', '/invitations');
  await blocker.send('POST', `/invitations/${unwanted.id}/decline`, { block: true });
  await mother.send('PATCH', '/me', { avatarMediaId: await picture(mother, 'pink') });
  await mother.send('POST', '/devices', { token: 'a-made-up-device-token', platform: 'ios' });
  await unlistedParent.send('PATCH', '/me', { language: 'en', followUpTexts: false, mutedPushes: ['news'] });

  const post = async (body: object, author = teacher) =>
    `/posts/${(await author.send('POST', `${room}/posts`, body)).id}`;
  const clips = [
    await teacher.upload('video', fixture('video.mp4')),
    await teacher.upload('audio', fixture('sound.m4a')),
  ];
  const news = await post({
    kind: 'news',
    body: '텃밭에 다녀왔어요 🌱',
    mediaIds: [await picture(teacher, 'red'), ...clips],
  });
  const notice = await post({
    kind: 'notice',
    title: '소풍\t안내 \\N',
    body: "9시에 모입니다.\n'모자'를 챙겨 주세요.",
  });
  await teacher.send('PATCH', notice, { body: "8시에 모입니다.\n'모자'를 챙겨 주세요." });
  await post({ kind: 'notice', title: '휴원', body: '눈이 많이 옵니다.', urgent: true }, coTeacher);
  const audienceChildIds = [minjun, haneul];
  const personal = await post({
    kind: 'notice',
    title: '상담',
    body: '금요일입니다.',
    audienceChildIds,
    mediaIds: [await picture(teacher, 'green')],
  });
  await post({ kind: 'news', body: '오늘 낮잠을 잘 잤어요.', audienceChildIds: [namesake] });
  const lesson = await post({
    kind: 'learning',
    title: '따라 읽기',
    body: '',
    learningContentUrl: 'https://example.org/read',
  });
  const mistake = await post({
    kind: 'news',
    body: '잘못 보낸 글',
    mediaIds: [await picture(teacher, 'black')],
  });

  for (const reader of [mother, twinsMother]) await reader.send('POST', `${notice}/read`);
  await teacher.send('POST', `${notice}/remind`);
  await father.send('POST', `${news}/comments`, { body: '고맙습니다!' });
  const slip = await namesakeMother.send('POST', `${news}/comments`, { body: '잘못 쓴 댓글' });
  await mother.send('POST', `${personal}/comments`, { body: '3시가 좋아요.' });
  await departedFamily.send('POST', `${personal}/comments`, { body: '곧 이사합니다.' });
  await teacher.send('POST', `${personal}/comments`, { body: '3시에 뵙겠습니다.', childId: minjun });
  const mediaId = await father.upload('audio', fixture('recording.webm'));
  await father.send('POST', `${lesson}/submissions`, { childId: minjun, mediaId });

  const dose = {
    type: 'medication',
    medicineName: '감기약',
    dose: '5ml',
    times: ['12:30', '15:00'],
    consent: true,
  };
  async function ask(parent: Account, body: object, ...states: string[]) {
    const request = `/requests/${(await parent.send('POST', `${room}/requests`, body)).id}`;
    for (const state of states) await teacher.send('PATCH', request, { state });
    return request;
  }
  await ask(mother, { ...dose, childId: minjun }, 'acknowledged', 'completed');
  await ask(namesakeMother, { ...dose, childId: namesake, notes: '냉장 보관' }, 'acknowledged');
  await ask(twinsMother, { ...dose, childId: jiwoo });
  await ask(father, { type: 'home', childId: minjun, notes: '오늘은 할머니가 데리러 갑니다.' });
  const needless = await ask(father, { ...dose, childId: minjun, medicineName: '해열제' }, 'acknowledged');
  await father.send('DELETE', needless);
  await teacher.send('DELETE', `${room}/children/${haneul}`);

  sms.behaviour = 'fail';
  const untexted = [sms.newPhone()];
  await invite({ rows: [{ childName: '오다온', phones: untexted }] });
  await backUp();

  await teacher.send('DELETE', `${room}/children/${jiwoo}/guardians/${removedGuardian.id}`);
  await teacher.send('DELETE', `${room}/invitations/${wrongNumber.invitation.id}`);
  await teacher.send('DELETE', mistake);
  await namesakeMother.send('DELETE', `${news}/comments/${slip.id}`);
  await deleter.send('DELETE', '/me');
  return { people: Object.entries(people).filter(([, person]) => person !== deleter), untexted };
}
