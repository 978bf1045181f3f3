import type { api } from '@school-family/contract';
import type { Caller, Member } from '../services/access/callers.ts';
import { getRequest, listRequests } from '../services/requests/list.service.ts';
import * as requests from '../services/requests/request.service.ts';
import { checkRequest, sendRequest } from '../services/requests/send.service.ts';
import type { Controller } from './controller.ts';

export const list: Controller<typeof api.listRequests, Member> = ({ ctx, caller, query }) =>
  listRequests(ctx, caller, query);

export const create: Controller<typeof api.createRequest, Member> = ({ ctx, caller, body }) =>
  sendRequest(ctx, caller, body);

export const check: Controller<typeof api.checkRequest, Member> = ({ ctx, caller, body }) =>
  checkRequest(ctx, caller, body);

export const get: Controller<typeof api.getRequest, Caller> = ({ ctx, caller, params }) =>
  getRequest(ctx, caller, params.id);

export const move: Controller<typeof api.moveRequest, Caller> = ({ ctx, caller, params, body }) =>
  requests.moveRequest(ctx, caller, params.id, body);

export const confirmWithdrawal: Controller<typeof api.confirmWithdrawal, Caller> = ({
  ctx,
  caller,
  params,
}) => requests.confirmWithdrawal(ctx, caller, params.id);

export const withdraw: Controller<typeof api.withdrawRequest, Caller> = ({ ctx, caller, params }) =>
  requests.withdrawRequest(ctx, caller, params.id);

export const markRead: Controller<typeof api.markRequestRead, Caller> = ({ ctx, caller, params }) =>
  requests.markRequestRead(ctx, caller, params.id);
