import { api } from '@school-family/contract';
import * as media from '../controllers/media.controller.ts';
import { classMember, open, signedIn } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const mediaRoutes: Route[] = [
  // The link's signature names the viewer, since an image tag sends no header.
  route(api.getMediaFile, open, media.serve),
  route(api.listAlbum, classMember, media.album),
  route(api.initUpload, signedIn, media.init),
  route(api.putUpload, signedIn, media.put),
  route(api.putPoster, signedIn, media.putPoster),
  route(api.completeUpload, signedIn, media.complete),
  route(api.discardUpload, signedIn, media.discard),
];
