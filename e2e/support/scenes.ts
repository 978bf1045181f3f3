import { api, type BodyInput, type Language } from '@school-family/contract';
import type { Client } from '../../backend/test/support/client.ts';
import { enrol, signUp } from '../../demo/actors.ts';
import type { Server } from './server.ts';

export type PostBody = Partial<BodyInput<typeof api.createPost>>;

/** Sets up what a test is not about, quickly, through the same API that the app uses. */
export class Scenes {
  private numbers = 0;
  private server: Server;

  constructor(server: Server) {
    this.server = server;
  }

  newPhone() {
    return `+82105${String(++this.numbers).padStart(7, '0')}`;
  }

  account(displayName: string, phone = this.newPhone(), language: Language = 'en') {
    return signUp(this.server, phone, displayName, language);
  }

  /** Invites a parent for a child, and joins. Gives the child's id. */
  enrol(teacher: Client, classId: string, parent: Client, childName: string) {
    return enrol(teacher, classId, childName, [parent]);
  }

  /** "Sunflower 5" with its teacher, and a parent called "<child>'s parent" for each child named. */
  async classroom(...childNames: string[]) {
    const teacher = await this.account('Ms Kim');
    const { id: classId } = await teacher.call(api.createClass, { body: { name: 'Sunflower 5' } });
    const parents: Client[] = [];
    const childIds: string[] = [];
    for (const name of childNames) {
      parents.push(await this.account(`${name}'s parent`));
      childIds.push(await this.enrol(teacher, classId, parents.at(-1)!, name));
    }
    const params = { id: classId };
    const post = (body: PostBody = {}) =>
      teacher.call(api.createPost, {
        params,
        body: { kind: 'notice', title: 'Picnic', body: 'Bring a hat.', ...body },
      });
    return { teacher, classId, params, parents, childIds, post };
  }
}
