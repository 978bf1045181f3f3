import type { api } from '@school-family/contract';
import type { Caller, Member } from '../services/access/callers.ts';
import * as classes from '../services/class.service.ts';
import type { Controller } from './controller.ts';

export const list: Controller<typeof api.listClasses, Caller> = ({ ctx, caller }) =>
  classes.listClasses(ctx, caller);

export const get: Controller<typeof api.getClass, Member> = ({ ctx, caller }) =>
  classes.getClass(ctx, caller, caller.classId);

export const create: Controller<typeof api.createClass, Caller> = ({ ctx, caller, body }) =>
  classes.createClass(ctx, caller, body);

export const rename: Controller<typeof api.renameClass, Member> = ({ ctx, caller, body }) =>
  classes.renameClass(ctx, caller, body);

export const markSeen: Controller<typeof api.markClassSeen, Member> = ({ ctx, caller }) =>
  classes.markClassSeen(ctx, caller);

export const listChildren: Controller<typeof api.listChildren, Member> = ({ ctx, caller }) =>
  classes.listChildren(ctx, caller);
