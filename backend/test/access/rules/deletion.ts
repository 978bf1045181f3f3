import { api } from '@school-family/contract';
import { anyAccount, anyone, type Rules } from '../scene.ts';

export const rules: Rules = {
  previewDeletion: { expect: anyAccount },
  exportMyData: { expect: anyAccount },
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
