import { api } from '@school-family/contract';
import { uploadDocument } from '../../support/documents.ts';
import { anyone, classMembers, classTeachers, inClass, type Rules, type Scene } from '../scene.ts';

async function postedDocument({ teacher, post }: Scene) {
  const { id } = await uploadDocument(teacher);
  await post({ mediaIds: [id] });
  return { params: { id } };
}

export const rules: Rules = {
  getDocument: { expect: classMembers, request: postedDocument },
  // The link, not the header, names the viewer. documents/access.test.ts covers whose links work.
  getDocumentPage: {
    expect: anyone,
    async request(scene) {
      const { id, pages } = await scene.parent.call(api.getDocument, await postedDocument(scene));
      return { params: { id, number: '1' }, query: { t: pages[0].url.split('?t=')[1] } };
    },
  },
  checkPost: {
    expect: classTeachers,
    request: (scene) => ({ ...inClass(scene), body: { title: 'Picnic', body: 'Bring a hat.' } }),
  },
};
