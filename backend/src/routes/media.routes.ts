import { api } from '@school-family/contract';
import * as documents from '../controllers/document.controller.ts';
import * as media from '../controllers/media.controller.ts';
import { classMember, classTeacher, open, signedIn } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const mediaRoutes: Route[] = [
  // The link's signature names the viewer, since an image tag sends no header.
  route(api.getMediaFile, open, media.serve),
  route(api.getDocumentPage, open, documents.servePage),

  route(api.listAlbum, classMember, media.album),
  route(api.initUpload, signedIn, media.init),
  route(api.putUpload, signedIn, media.put),
  route(api.putPoster, signedIn, media.putPoster),
  route(api.completeUpload, signedIn, media.complete),
  route(api.copyUpload, signedIn, media.copy),
  route(api.discardUpload, signedIn, media.discard),
  route(api.getDocument, signedIn, documents.get),
  route(api.checkPost, classTeacher, documents.check),
];
