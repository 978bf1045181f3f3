import { api } from '@school-family/contract';
import { anyAccount, classTeachers, inClass, type Rule, type Rules, type Scene } from '../scene.ts';

const teachersCreate: Rule['expect'] = [201, 403, 403, 404, 401];

async function invite({ world, teacher, classId }: Scene, phone = world.newPhone()) {
  const [{ invitation }] = await teacher.call(api.createInvitations, {
    params: { id: classId },
    body: { rows: [{ childName: '박지호', phones: [phone] }] },
  });
  return invitation!.id;
}

const onInvitation = async (scene: Scene) => ({
  params: { id: scene.classId, invitationId: await invite(scene) },
});
const toParent = async (scene: Scene) => ({ params: { id: await invite(scene, scene.parent.phone) } });

export const rules: Rules = {
  createInvitations: {
    expect: teachersCreate,
    request: (scene) => ({ ...inClass(scene), body: { phones: [scene.world.newPhone()] } }),
  },
  listInvitations: { expect: classTeachers, request: inClass },
  revokeInvitation: { expect: classTeachers, request: onInvitation },
  resendInvitation: { expect: teachersCreate, request: onInvitation },
  resendPendingInvitations: { expect: teachersCreate, request: inClass },
  correctInvitationName: {
    expect: classTeachers,
    request: async (scene) => ({ ...(await onInvitation(scene)), body: { childName: '박지후' } }),
  },
  correctInvitationNumber: {
    expect: classTeachers,
    request: async (scene) => ({ ...(await onInvitation(scene)), body: { phone: scene.world.newPhone() } }),
  },
  acceptMissedAnswer: {
    expect: classTeachers,
    async request(scene) {
      const invitee = await scene.world.signIn();
      const id = await invite(scene, invitee.phone);
      await invitee.attempt(api.joinInvitation, { params: { id }, body: { childName: '박지후' } });
      return { params: { id: scene.classId, invitationId: id }, body: { answer: '박지후' } };
    },
  },

  listPendingInvitations: { expect: anyAccount },
  joinInvitation: {
    expect: [404, 201, 404, 404, 401],
    request: async (scene) => ({ ...(await toParent(scene)), body: { childName: '박지호' } }),
  },
  declineInvitation: {
    expect: [404, 200, 404, 404, 401],
    request: async (scene) => ({ ...(await toParent(scene)), body: {} }),
  },
  listBlockedTeachers: { expect: anyAccount },
  unblockTeacher: {
    expect: [404, 200, 404, 404, 401],
    async request({ world, parent, teacher }) {
      await world.ctx.prisma.invitationBlock.createMany({
        data: { userId: parent.id, teacherId: teacher.id, createdAt: new Date() },
        skipDuplicates: true,
      });
      return { params: { teacherId: teacher.id } };
    },
  },

  getRoster: { expect: classTeachers, request: inClass },
  listMemberships: { expect: classTeachers, request: inClass },
  removeMembership: {
    expect: [200, 200, 403, 404, 401],
    async request(scene) {
      const { membershipId } = await scene.parent.call(api.getClass, inClass(scene));
      return { params: { id: scene.classId, membershipId } };
    },
  },
  renameClass: {
    expect: classTeachers,
    request: (scene) => ({ ...inClass(scene), body: { name: '달님반' } }),
  },
  renameListedChild: {
    expect: classTeachers,
    request: ({ classId, childId }) => ({ params: { id: classId, childId }, body: { name: '김민준A' } }),
  },
  keepChildApart: {
    expect: classTeachers,
    request: ({ classId, childId }) => ({ params: { id: classId, childId } }),
  },
  removeChild: {
    expect: classTeachers,
    request: ({ classId, childId }) => ({ params: { id: classId, childId } }),
  },
  removeGuardian: {
    expect: classTeachers,
    request: ({ classId, childId, parent }) => ({ params: { id: classId, childId, userId: parent.id } }),
  },
  mergeChildren: {
    expect: classTeachers,
    request: ({ classId, childId, otherChildId }) => ({
      params: { id: classId, childId },
      body: { duplicateId: otherChildId },
    }),
  },
  archiveClass: { expect: classTeachers, request: inClass },
  listOwnChildren: { expect: anyAccount },
  renameChild: {
    expect: [404, 200, 404, 404, 401],
    request: ({ childId }) => ({ params: { id: childId }, body: { name: '김민쥰' } }),
  },
  addSibling: {
    expect: [403, 201, 201, 404, 401],
    request: (scene) => ({ ...inClass(scene), body: { name: '김서준' } }),
  },
};
