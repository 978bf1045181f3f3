import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { api } from '@school-family/contract';
import sharp from 'sharp';
import { DAY } from '../../src/lib/clock.ts';
import { allFileKeys } from '../../src/services/media/files.ts';
import { pdf, uploadDocument } from '../support/documents.ts';
import { announce, fileForm, fixture, upload, wave } from '../support/media.ts';
import type { World } from '../support/world.ts';
import {
  accept,
  admit,
  admitTeacher,
  askForMedicine,
  comment,
  invite,
  leave,
  lesson,
  newClass,
  publish,
  record,
  storedKeys,
} from './steps.ts';

const slip = { questions: [{ prompt: 'Any allergies?', type: 'text' as const }] };

/** Two classes that are busy before the marked person comes. */
export async function bystanders(world: World) {
  const [teacher, neighbour, partner] = [
    await world.signIn('Ms Kim'),
    await world.signIn('Neighbour'),
    await world.signIn('Partner'),
  ];
  const [homeClass, workClass] = [await newClass(teacher, 'Sunflower'), await newClass(teacher, 'Tulip')];
  const neighbourChild = await admit(teacher, homeClass, 'Seoa', neighbour);
  const pupil = await admit(teacher, workClass, 'Doyun', neighbour);
  const sharedChild = await admit(teacher, homeClass, 'Jiho', partner);
  const notice = await publish(teacher, homeClass, {
    body: 'For all',
    slip,
    mediaIds: [(await upload(teacher)).id],
  });
  const survey = await publish(teacher, workClass, { slip });
  const task = await lesson(teacher, homeClass);
  const secret = await publish(teacher, homeClass, {
    body: 'For Seoa alone',
    audienceChildIds: [neighbourChild],
    mediaIds: [(await upload(teacher)).id],
  });
  const greeting = await comment(neighbour, notice.id, 'Neighbour says hello');
  await neighbour.call(api.markPostRead, { params: { id: notice.id } });
  await askForMedicine(neighbour, homeClass, neighbourChild, { medicineName: 'Seoa syrup' });
  const neighbourRecording = await record(neighbour, task.id, neighbourChild);
  const sharedRecording = await record(partner, task.id, sharedChild);
  await partner.call(api.createRequest, {
    params: { id: homeClass },
    body: { type: 'home', childId: sharedChild, notes: 'Partner in private' },
  });
  await world.drainJobs();
  return {
    teacher,
    neighbour,
    partner,
    homeClass,
    workClass,
    neighbourChild,
    pupil,
    sharedChild,
    notice,
    greeting,
    survey,
    task,
    secret,
    neighbourRecording,
    sharedRecording,
  };
}

function noise() {
  return sharp(randomBytes(64 * 64 * 3), { raw: { width: 64, height: 64, channels: 3 } })
    .jpeg()
    .toBuffer();
}

/** A parent and teacher in one, with unique text in every field and unique bytes in every file. */
export async function markedAccount(world: World, others: Awaited<ReturnType<typeof bystanders>>) {
  const { teacher, neighbour, homeClass, workClass, neighbourChild, pupil, sharedChild, notice, task } =
    others;
  const texts: Record<string, string> = {};
  const mark = (field: string) => (texts[field] = `zq${randomBytes(6).toString('hex')}`);
  const media: Record<string, { id: string }> = {};
  const picture = async (name: string, owner = person) =>
    (media[name] = await upload(owner, 'photo', await noise())).id;
  const sound = () => Buffer.concat([wave(1).subarray(0, 44), randomBytes(16_000)]);

  const person = await world.signIn(mark('displayName'), '+821097531864');
  texts.number = '97531864';
  await person.call(api.updateMe, { body: { avatarMediaId: await picture('avatar') } });
  await person.call(api.registerDevice, { body: { token: mark('deviceToken'), platform: 'android' } });
  await picture('unusedUpload');
  await person.call(api.createDownload, { body: {} });

  // As a parent.
  const [invitationId] = await invite(teacher, homeClass, {
    rows: [{ childName: mark('listedName'), phones: [person.phone] }],
  });
  const params = { id: homeClass, invitationId: invitationId! };
  await person.attempt(api.joinInvitation, {
    params: { id: invitationId! },
    body: { childName: mark('wrongName') },
  });
  await teacher.call(api.correctInvitationName, { params, body: { childName: mark('childName') } });
  const childId = await accept(person, invitationId!, texts.childName!);
  const [second] = await invite(teacher, homeClass, {
    rows: [{ familyId: sharedChild, phones: [person.phone] }],
  });
  await accept(person, second!, 'Jiho');
  const thanks = await comment(person, notice.id, mark('comment'));
  await person.call(api.markPostRead, { params: { id: notice.id } });
  for (const [field, id] of Object.entries({ slipAnswer: childId, sharedChildAnswer: sharedChild }))
    await person.call(api.answerSlip, {
      params: { id: notice.id, childId: id },
      body: { values: [mark(field)] },
    });
  await person.call(api.reportPost, {
    params: { id: notice.id },
    body: { reason: 'other', note: mark('report') },
  });
  await person.call(api.blockCommenter, { params: { id: notice.id, commentId: others.greeting.id } });
  await neighbour.call(api.blockCommenter, { params: { id: notice.id, commentId: thanks.id } });
  await comment(person, notice.id, mark('privateComment'), childId);
  await person.call(api.renameChild, { params: { id: childId }, body: { name: mark('nameAtHome') } });
  await askForMedicine(person, homeClass, sharedChild, {
    medicineName: mark('sharedChildMedicine'),
    times: [mark('timeInWords')],
  });
  await askForMedicine(person, homeClass, childId, {
    medicineName: mark('medicine'),
    dose: mark('dose'),
    notes: mark('medicineNotes'),
  });
  await person.call(api.createRequest, {
    params,
    body: { type: 'home', childId: sharedChild, notes: mark('homeMessage') },
    headers: { 'Idempotency-Key': 'once' },
  });
  media.recording = await record(person, task.id, childId, sound());
  await publish(teacher, homeClass, {
    title: mark('childPostTitle'),
    body: mark('childPostBody'),
    audienceChildIds: [childId],
    mediaIds: [await picture('childPhoto', teacher)],
  });
  const forTwo = await publish(teacher, homeClass, {
    body: 'For two',
    audienceChildIds: [childId, neighbourChild],
  });
  await comment(teacher, forTwo.id, mark('answerToFamily'), childId);

  // As a second teacher.
  await admitTeacher(teacher, workClass, person);
  const clip = await announce(person, 'video', fixture('video.mp4').length);
  await person.call(api.putUpload, { params: clip, body: fileForm(fixture('video.mp4')) });
  await person.call(api.putPoster, { params: clip, body: fileForm(await noise()) });
  media.video = await person.call(api.completeUpload, { body: clip });
  media.audio = await upload(person, 'audio', sound());
  media.document = await uploadDocument(
    person,
    pdf([[mark('documentText')]]),
    `현장학습 ${mark('documentName')}.pdf`,
  );
  const own = await publish(person, workClass, {
    kind: 'learning',
    title: mark('postTitle'),
    body: mark('textBeforeEdit'),
    learningContentUrl: `https://notebook.example/${mark('link')}`,
    mediaIds: [await picture('photo'), media.video.id, media.audio.id, media.document.id],
  });
  await person.call(api.editPost, { params: { id: own.id }, body: { body: mark('postBody') } });
  const deleted = await publish(person, workClass, {
    body: mark('deletedPost'),
    mediaIds: [await picture('deletedPhoto')],
  });
  await person.call(api.deletePost, { params: { id: deleted.id } });
  await comment(neighbour, own.id, mark('commentUnderPost'));
  await neighbour.call(api.reportPost, {
    params: { id: own.id },
    body: { reason: 'other', note: mark('reportAboutThem') },
  });
  await publish(person, workClass, {
    body: mark('scheduledPost'),
    slip: { questions: [{ prompt: mark('slipQuestion'), type: 'text' }] },
    publishAt: new Date(world.ctx.clock.now().getTime() + DAY).toISOString(),
  });
  await person.call(api.answerSlip, {
    params: { id: others.survey.id, childId: pupil },
    body: { values: ['On paper'] },
  });
  const keptMessage = await neighbour.call(api.createRequest, {
    params: { id: workClass },
    body: { type: 'home', childId: pupil, notes: 'Doyun is late' },
  });
  await person.call(api.moveRequest, {
    params: { id: keptMessage.id },
    body: { state: 'acknowledged', reply: mark('reply') },
  });
  const keptWithdrawal = { params: { id: (await askForMedicine(neighbour, workClass, pupil)).id } };
  await person.call(api.moveRequest, { ...keptWithdrawal, body: { state: 'acknowledged' } });
  await neighbour.call(api.withdrawRequest, keptWithdrawal);
  await person.call(api.confirmWithdrawal, keptWithdrawal);
  const keptRecording = await record(neighbour, own.id, pupil, sound());
  const keptRequest = await askForMedicine(neighbour, workClass, pupil, { medicineName: 'Doyun syrup' });
  for (const state of ['acknowledged', 'completed'] as const)
    await person.call(api.moveRequest, { params: { id: keptRequest.id }, body: { state } });
  const keptPhone = world.newPhone();
  const [keptInvitationId] = await invite(person, workClass, { phones: [keptPhone] });

  // With a class of their own, whose invitation a family has blocked.
  const ownClass = await newClass(person, mark('className'), mark('institution'));
  const [blocked] = await invite(person, ownClass, {
    rows: [{ childName: mark('inviteeName'), phones: [neighbour.phone] }],
  });
  await neighbour.call(api.declineInvitation, { params: { id: blocked! }, body: { block: true } });

  // With a class that they left, and whose teacher they then blocked.
  const oldClass = await newClass(teacher, 'Last year');
  await admit(teacher, oldClass, mark('departedChild'), person);
  await leave(person, oldClass);
  const [unwanted] = await invite(teacher, oldClass, { phones: [person.phone] });
  await person.call(api.declineInvitation, { params: { id: unwanted! }, body: { block: true } });

  await world.ctx.prisma.user.update({
    where: { id: person.id },
    data: { lastSeenAt: new Date(Date.now() - 100 * DAY) },
  });
  await world
    .nobody()
    .call(api.verifyCode, { body: { phone: person.phone, code: await world.codeFor(person.phone) } });

  const files: Record<string, Buffer> = {};
  const keys = await storedKeys(world);
  for (const [name, { id }] of Object.entries(media))
    for (const key of allFileKeys(id).filter((key) => keys.includes(key)))
      files[`${name}.${key.split('.')[1]}`] = await buffer(await world.ctx.storage.read(key));

  const kept = {
    postId: forTwo.id,
    classId: oldClass,
    recording: keptRecording,
    requestIds: [keptRequest.id, keptMessage.id, keptWithdrawal.params.id],
    invitationId: keptInvitationId!,
    phone: keptPhone,
  };
  return { person, childId, texts, files, kept };
}
