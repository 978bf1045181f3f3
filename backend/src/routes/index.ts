import { postRoutes } from './post.routes.ts';
import { classRoutes } from './class.routes.ts';
import { mediaRoutes } from './media.routes.ts';
import { inboxRoutes } from './inbox.routes.ts';
import { authRoutes } from './auth.routes.ts';
import { rosterImportRoutes } from './roster-import.routes.ts';
import { invitationRoutes } from './invitation.routes.ts';
import { rosterRoutes } from './roster.routes.ts';
import { requestRoutes } from './request.routes.ts';
import { submissionRoutes } from './submission.routes.ts';
import { reminderRoutes } from './reminder.routes.ts';
import { deletionRoutes } from './deletion.routes.ts';
import { operationRoutes } from './operations.routes.ts';
import { slipRoutes } from './slip.routes.ts';
import { moderationRoutes } from './moderation.routes.ts';
import { todayRoutes } from './today.routes.ts';
import type { Route } from './route.ts';

/** Express tries them in order, so the busiest come first. */
export const routes: Route[] = [
  ...postRoutes,
  ...classRoutes,
  ...todayRoutes,
  ...mediaRoutes,
  ...inboxRoutes,
  ...slipRoutes,
  ...authRoutes,
  ...rosterImportRoutes,
  ...invitationRoutes,
  ...rosterRoutes,
  ...requestRoutes,
  ...submissionRoutes,
  ...reminderRoutes,
  ...deletionRoutes,
  ...moderationRoutes,
  ...operationRoutes,
];
