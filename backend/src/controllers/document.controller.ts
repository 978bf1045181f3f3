import type { api } from '@school-family/contract';
import type { Caller, Member } from '../services/access/callers.ts';
import { findLinkedPage, getDocument } from '../services/documents/document.service.ts';
import { checkPost } from '../services/documents/privacy-check.service.ts';
import type { Controller } from './controller.ts';
import { sendFile } from './send-file.ts';

export const get: Controller<typeof api.getDocument, Caller> = ({ ctx, caller, params }) =>
  getDocument(ctx, caller, params.id);

export const servePage: Controller<typeof api.getDocumentPage> = async ({ ctx, params, query, req, res }) =>
  sendFile(req, res, await findLinkedPage(ctx, { id: params.id, token: query.t }, Number(params.number)));

export const check: Controller<typeof api.checkPost, Member> = ({ ctx, caller, body }) =>
  checkPost(ctx, caller, body);
