import { api } from '@school-family/contract';
import * as deletion from '../controllers/deletion.controller.ts';
import * as downloads from '../controllers/export.controller.ts';
import { classTeacher, open, signedIn } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const deletionRoutes: Route[] = [
  route(api.previewDeletion, signedIn, deletion.preview),
  route(api.sendDownloadNotice, classTeacher, deletion.downloadNotice),
  route(api.exportMyData, signedIn, downloads.download),
  route(api.listExportableClasses, signedIn, downloads.classes),
  route(api.createDownload, signedIn, downloads.createLink),
  route(api.getDownloadProgress, signedIn, downloads.progress),
  route(api.stopDownload, signedIn, downloads.stop),
  route(api.fetchDownload, open, downloads.followLink),
  route(api.verifyForDeletion, open, deletion.verify),
  route(api.eraseInvitations, open, deletion.eraseInvitations),
  route(api.deleteMe, signedIn, deletion.deleteMe),
  route(api.deleteChildData, signedIn, deletion.deleteChild),
  route(api.getDeletionReceipt, open, deletion.receipt),
  route(api.privacyPage, open, deletion.privacy),
  route(api.deleteAccountPage, open, deletion.deleteAccount),
];
