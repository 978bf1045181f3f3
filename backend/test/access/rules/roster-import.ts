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
  compareRoster: { expect: classTeachers, request: (scene) => ({ ...inClass(scene), body: { rows: [] } }) },
  changeRoster: {
    expect: [201, 403, 403, 404, 401],
    request: (scene) => ({ ...inClass(scene), body: { rows: [], removedChildIds: [scene.childId] } }),
  },
  exportRoster: { expect: classTeachers, request: inClass },
  getInvitationLink: { expect: classTeachers, request: inClass },
};
