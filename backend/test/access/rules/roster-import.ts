import { classTeachers, inClass, type Rules } from '../scene.ts';

export const rules: Rules = {
  previewInvitations: {
    expect: classTeachers,
    request: (scene) => ({ ...inClass(scene), body: { text: '김민준 010-2000-0001' } }),
  },
  checkInvitations: {
    expect: classTeachers,
    request: (scene) => ({
      ...inClass(scene),
      body: { rows: [{ childName: null, phones: ['01020000001'] }] },
    }),
  },
  getInvitationLink: { expect: classTeachers, request: inClass },
};
