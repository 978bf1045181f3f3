import { api } from '@school-family/contract';
import fc from 'fast-check';
import type { Client } from '../support/client.ts';
import { upload } from '../support/media.ts';
import type { World } from '../support/world.ts';
import { admit, admitTeacher, askForMedicine, comment, leave, newClass, publish, record } from './steps.ts';

const NAMES = ['Minjun', 'Seoa', 'Doyun', 'Harin'];
const slip = { questions: [{ prompt: 'Coming?', type: 'one' as const, options: ['Yes', 'No'] }] };

/** One or two classes that share their teachers and guardians, after a term of everything, all through the API. */
export async function randomSchool(world: World, draw: fc.GeneratorValue) {
  const upTo = (max: number) => draw(() => fc.noBias(fc.nat(max)));
  const pick = <Item>(items: Item[]) => items[upTo(items.length - 1)]!;
  const oneOrTwo = <Item>(items: Item[]) => [...new Set([pick(items), pick(items)].slice(upTo(1)))];
  const people = await Promise.all(Array.from({ length: 6 }, (_, n) => world.signIn(`Person ${n}`)));
  const [staff, parents] = [people.slice(0, 2), people.slice(2)];

  for (let classes = upTo(1); classes >= 0; classes--) {
    const teachers = oneOrTwo(staff);
    const [founder, colleague] = teachers as [Client, Client?];
    const classId = await newClass(founder, `Class ${classes}`);
    if (colleague) await admitTeacher(founder, classId, colleague);
    const children: { id: string; guardians: Client[] }[] = [];
    for (const name of NAMES.slice(upTo(2))) {
      const guardians = oneOrTwo(parents);
      children.push({ id: await admit(founder, classId, name, ...guardians), guardians });
    }

    for (let posts = 2 + upTo(3); posts > 0; posts--) {
      const [author, chosen] = [pick(teachers), upTo(1) ? oneOrTwo(children) : []];
      const form = pick([
        { slip },
        { kind: 'learning' as const, learningContentUrl: 'https://notebook.example/1' },
        { publishAt: new Date(world.ctx.clock.now().getTime() + 3_600_000).toISOString() },
        {},
      ]);
      const { id } = await publish(author, classId, {
        ...form,
        audienceChildIds: chosen.map((child) => child.id),
        mediaIds: upTo(1) ? [(await upload(author)).id] : [],
      });
      if ('publishAt' in form) continue;
      const child = pick(chosen.length > 0 ? chosen : children);
      const guardian = pick(child.guardians);
      await comment(pick([guardian, pick(teachers)]), id, 'Thanks', chosen.length > 0 ? child.id : undefined);
      if ('kind' in form) await record(guardian, id, child.id);
      if ('slip' in form)
        await guardian.call(api.answerSlip, { params: { id, childId: child.id }, body: { values: [[0]] } });
    }
    for (const child of children) {
      const message = { type: 'home', medicineName: null, dose: null, times: null, notes: 'Late today' };
      const { id } = await askForMedicine(pick(child.guardians), classId, child.id, pick([{}, {}, message]));
      for (const state of (['acknowledged', 'completed'] as const).slice(0, upTo(2)))
        await pick(teachers).call(api.moveRequest, { params: { id }, body: { state } });
    }

    const params = { id: classId };
    if (upTo(3) === 0)
      await founder.call(api.removeChild, { params: { ...params, childId: children.pop()!.id } });
    if (upTo(3) === 0) await leave(pick(pick(children).guardians), classId);
    if (colleague && upTo(3) === 0) await leave(colleague, classId);
    if (upTo(3) === 0) await founder.call(api.archiveClass, { params });
  }
  return { people, pick };
}

/** The ids of all that a person can see in their classes. */
export async function viewOf(person: Client) {
  const view = {
    children: [] as string[],
    posts: [] as string[],
    photos: [] as string[],
    answers: [] as string[],
    requests: [] as string[],
    recordings: [] as string[],
  };
  for (const { id, role } of await person.call(api.listClasses)) {
    const params = { id };
    if (role === 'teacher')
      view.children.push(...(await person.call(api.listChildren, { params })).map(({ id }) => id));
    const requests = await person.call(api.listRequests, { params, query: { withdrawn: 'include' } });
    view.requests.push(...requests.data.filter(({ parentId }) => parentId).map(({ id }) => id));
    for (const post of (await person.call(api.listPosts, { params })).data) {
      const on = { params: { id: post.id } };
      view.posts.push(post.id);
      view.photos.push(...post.media.map(({ id }) => id));
      if (post.kind === 'learning')
        view.recordings.push(...(await person.call(api.listSubmissions, on)).map(({ id }) => id));
      if (post.slip)
        for (const { childId, given } of (await person.call(api.listAnswers, on)).children)
          view.answers.push(...given.map(() => `${post.id} ${childId}`));
    }
  }
  return view;
}
