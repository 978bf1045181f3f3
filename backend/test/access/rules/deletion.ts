import { api } from '@school-family/contract';
import { anyAccount, anyone, classTeachers, inClass, type Rules, type Scene } from '../scene.ts';

async function onDownload({ parent }: Scene) {
  return { params: { id: (await parent.call(api.createDownload, { body: {} })).id } };
}

async function withCode({ world }: Scene) {
  const phone = world.newPhone();
  return { body: { phone, code: await world.codeFor(phone) } };
}

export const rules: Rules = {
  previewDeletion: { expect: anyAccount },
  exportMyData: { expect: anyAccount },
  listExportableClasses: { expect: anyAccount },
  createDownload: { expect: anyAccount, request: () => ({ body: { lang: 'ko' } }) },
  getDownloadProgress: { expect: [404, 200, 404, 404, 401], request: onDownload },
  stopDownload: { expect: [404, 200, 404, 404, 401], request: onDownload },
  fetchDownload: { expect: anyone, request: onDownload },
  sendDownloadNotice: {
    expect: classTeachers,
    request: (scene) => ({ ...inClass(scene), body: { language: 'ko' } }),
  },
  verifyForDeletion: { expect: anyone, request: withCode },
  eraseInvitations: {
    expect: anyone,
    async request(scene) {
      const { body } = await withCode(scene);
      const { numberToken } = await scene.world.nobody().call(api.verifyForDeletion, { body });
      return { body: { phone: body.phone, numberToken } };
    },
  },
  deleteMe: { expect: anyAccount },
  deleteChildData: { expect: [404, 200, 404, 404, 401], request: ({ childId }) => ({ params: { childId } }) },
  getDeletionReceipt: {
    expect: anyone,
    async request({ world }) {
      const { receiptId } = await (await world.signIn()).call(api.deleteMe);
      return { params: { receiptId } };
    },
  },
  privacyPage: { expect: anyone },
  deleteAccountPage: { expect: anyone },
};
