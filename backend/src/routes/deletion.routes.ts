import { api } from '@school-family/contract';
import * as deletion from '../controllers/deletion.controller.ts';
import { open, signedIn } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const deletionRoutes: Route[] = [
  route(api.previewDeletion, signedIn, deletion.preview),
  route(api.exportMyData, signedIn, deletion.download),
  route(api.deleteMe, signedIn, deletion.deleteMe),
  route(api.deleteChildData, signedIn, deletion.deleteChild),
  route(api.getDeletionReceipt, open, deletion.receipt),
  route(api.privacyPage, open, deletion.privacy),
  route(api.deleteAccountPage, open, deletion.deleteAccount),
];
