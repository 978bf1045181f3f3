import type { api } from '@school-family/contract';
import { clientAddress } from '../middleware/client-address.ts';
import type { Caller } from '../services/access/callers.ts';
import * as codes from '../services/auth/code.service.ts';
import * as numbers from '../services/auth/number.service.ts';
import * as sessions from '../services/auth/session.service.ts';
import * as signIn from '../services/auth/sign-in.service.ts';
import { noteForwardedRequest } from '../services/operations/proxy.service.ts';
import { getProfile, updateProfile } from '../services/profile.service.ts';
import type { Controller } from './controller.ts';

const PROXY_HEADERS = ['Forwarded', 'X-Forwarded-For', 'X-Forwarded-Proto', 'X-Real-IP'];

export const sendCode: Controller<typeof api.sendCode> = async ({ ctx, body, req }) => {
  if (PROXY_HEADERS.some((name) => req.get(name))) await noteForwardedRequest(ctx);
  return codes.sendCode(ctx, { ...body, address: clientAddress(req) });
};

export const verifyCode: Controller<typeof api.verifyCode> = ({ ctx, body, req }) =>
  signIn.verifyCode(ctx, { ...body, address: clientAddress(req) });

export const answerChallenge: Controller<typeof api.answerChallenge> = ({ ctx, body }) =>
  signIn.answerChallenge(ctx, body);

export const refreshTokens: Controller<typeof api.refreshTokens> = ({ ctx, body }) =>
  sessions.refreshTokens(ctx, body.refreshToken);

export const signOut: Controller<typeof api.signOut, Caller> = ({ ctx, caller }) =>
  sessions.signOut(ctx, caller);

export const finishSignOut: Controller<typeof api.finishSignOut> = ({ ctx, body }) =>
  sessions.finishSignOut(ctx, body.signOutToken);

export const signOutOthers: Controller<typeof api.signOutOthers, Caller> = ({ ctx, caller }) =>
  sessions.signOutOthers(ctx, caller);

export const getMe: Controller<typeof api.getMe, Caller> = ({ ctx, caller }) => getProfile(ctx, caller);

export const updateMe: Controller<typeof api.updateMe, Caller> = ({ ctx, caller, body }) =>
  updateProfile(ctx, caller, body);

export const changeNumber: Controller<typeof api.changeNumber, Caller> = ({ ctx, caller, body, req }) =>
  numbers.changeNumber(ctx, caller, { ...body, address: clientAddress(req) });
