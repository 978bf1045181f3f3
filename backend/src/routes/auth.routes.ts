import { api } from '@school-family/contract';
import * as auth from '../controllers/auth.controller.ts';
import { open, signedIn } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const authRoutes: Route[] = [
  route(api.sendCode, open, auth.sendCode),
  route(api.verifyCode, open, auth.verifyCode),
  route(api.answerChallenge, open, auth.answerChallenge),
  route(api.refreshTokens, open, auth.refreshTokens),
  route(api.signOut, signedIn, auth.signOut),
  route(api.finishSignOut, open, auth.finishSignOut),
  route(api.signOutOthers, signedIn, auth.signOutOthers),
  route(api.getMe, signedIn, auth.getMe),
  route(api.updateMe, signedIn, auth.updateMe),
  route(api.changeNumber, signedIn, auth.changeNumber),
];
