import type { api } from '@school-family/contract';
import type { Caller, Member } from '../services/access/callers.ts';
import * as members from '../services/roster/members.service.ts';
import { keepApart, mergeChildren } from '../services/roster/merge.service.ts';
import * as children from '../services/roster/own-children.service.ts';
import { renameListedChild } from '../services/roster/rename.service.ts';
import { getRoster } from '../services/roster/roster.service.ts';
import type { Controller } from './controller.ts';

export const get: Controller<typeof api.getRoster, Member> = ({ ctx, caller }) => getRoster(ctx, caller);

export const listMemberships: Controller<typeof api.listMemberships, Member> = ({ ctx, caller }) =>
  members.listMemberships(ctx, caller);

export const removeMembership: Controller<typeof api.removeMembership, Member> = ({ ctx, caller, params }) =>
  members.endMembership(ctx, caller, params.membershipId);

export const removeChild: Controller<typeof api.removeChild, Member> = ({ ctx, caller, params }) =>
  members.removeFamily(ctx, caller, params.childId);

export const removeGuardian: Controller<typeof api.removeGuardian, Member> = ({ ctx, caller, params }) =>
  members.removeGuardian(ctx, caller, params.childId, params.userId);

export const merge: Controller<typeof api.mergeChildren, Member> = ({ ctx, caller, params, body }) =>
  mergeChildren(ctx, caller, params.childId, body.duplicateId);

export const keepChildApart: Controller<typeof api.keepChildApart, Member> = ({ ctx, caller, params }) =>
  keepApart(ctx, caller, params.childId);

export const renameListed: Controller<typeof api.renameListedChild, Member> = ({
  ctx,
  caller,
  params,
  body,
}) => renameListedChild(ctx, caller, params.childId, body.name);

export const archive: Controller<typeof api.archiveClass, Member> = ({ ctx, caller }) =>
  members.archive(ctx, caller);

export const listOwnChildren: Controller<typeof api.listOwnChildren, Caller> = ({ ctx, caller }) =>
  children.listOwnChildren(ctx, caller);

export const renameChild: Controller<typeof api.renameChild, Caller> = ({ ctx, caller, params, body }) =>
  children.renameChild(ctx, caller, params.id, body.name);

export const addSibling: Controller<typeof api.addSibling, Member> = ({ ctx, caller, body }) =>
  children.addSibling(ctx, caller, body.name);
