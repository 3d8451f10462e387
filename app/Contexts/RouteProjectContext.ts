import type { Project } from '@Types/records';

import { createRequiredContext } from './createRequiredContext';

/** The project of a route with a `projectId`. A sheet renders outside the route: pass it a prop. */
export const [RouteProjectContext, useRouteProject] =
  createRequiredContext<Project>('RouteProjectContext');
