import { api } from '@school-family/contract';
import { announce, fileForm, photo, upload } from '../../support/media.ts';
import { anyone, classMembers, inClass, type Rule, type Rules } from '../scene.ts';

/** Every upload here is the teacher's. */
const itsOwner: Rule['expect'] = [200, 404, 404, 404, 401];

export const rules: Rules = {
  initUpload: {
    expect: [201, 201, 201, 201, 401],
    request: () => ({ body: { type: 'photo', sizeBytes: 1000, mimeType: 'image/jpeg' } }),
  },
  putUpload: {
    expect: itsOwner,
    request: async ({ teacher }) => ({
      params: await announce(teacher, 'photo', 1),
      body: fileForm(await photo()),
    }),
  },
  putPoster: {
    expect: itsOwner,
    request: async ({ teacher }) => ({
      params: await announce(teacher, 'video', 1),
      body: fileForm(await photo()),
    }),
  },
  completeUpload: {
    expect: itsOwner,
    request: async ({ teacher }) => ({ body: { uploadId: (await upload(teacher)).id } }),
  },
  copyUpload: {
    expect: [201, 404, 404, 404, 401],
    async request({ teacher, post }) {
      const { id } = await upload(teacher);
      await post({ mediaIds: [id] });
      return { params: { id } };
    },
  },
  discardUpload: {
    expect: itsOwner,
    request: async ({ teacher }) => ({ params: await announce(teacher, 'photo', 1) }),
  },
  listAlbum: { expect: classMembers, request: inClass },
  // The link, not the header, names the viewer. media/links.test.ts covers whose links work.
  getMediaFile: {
    expect: anyone,
    async request({ teacher, parent, post }) {
      const { id } = await post({ mediaIds: [(await upload(teacher)).id] });
      const [item] = (await parent.call(api.getPost, { params: { id } })).media;
      return { params: { id: item.id, variant: 'file' }, query: { t: item.url.split('?t=')[1] } };
    },
  },
};
