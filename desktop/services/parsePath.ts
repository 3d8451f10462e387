import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import type { RouteName } from '@Routes/types';
import { isSupportedDate } from '@Utils/dates';
import { validate as isUuid } from 'uuid';

type ParamValidators = Record<string, (value: string) => boolean>;

export const NOT_FOUND_PATH = 'not-found';

function isOneOf(...values: string[]): (value: string) => boolean {
  return (value) => values.includes(value);
}

/** `ProjectGuard` checks the `projectId` in a path, and the Plan screen its `reason`. */
const VALIDATORS: Partial<Record<RouteName, ParamValidators>> = {
  Todos: { projectId: isUuid },
  Import: { projectId: isUuid },
  Gantt: { taskId: isUuid },
  DailyReports: { date: isSupportedDate },
  DailyReportEditor: { date: isSupportedDate },
  Instructions: { filter: isOneOf('toMe'), instructionId: isUuid },
  InstructionDetail: { instructionId: isUuid },
  TodoEditor: { projectId: isUuid, type: isOneOf('todo', 'memo'), itemId: isUuid },
  Categories: { type: isOneOf('workType', 'group') },
  Plan: { reason: () => true },
};

function isDecodable(pathname: string): boolean {
  try {
    decodeURIComponent(pathname);
    return true;
  } catch {
    return false;
  }
}

/**
 * Lets only valid parameters reach a screen. An unknown or invalid path opens "Page not found"; an
 * unknown or invalid query parameter is dropped.
 */
export const parsePath: typeof getStateFromPath = (path, options) => {
  const [pathname, search] = path.split('?');
  const state = isDecodable(pathname) ? getStateFromPath(pathname, options) : undefined;
  const route = state && findFocusedRoute(state);
  if (!route) return getStateFromPath(NOT_FOUND_PATH, options);

  const pathParams: Partial<Record<string, string>> = { ...route.params };
  const query = new URLSearchParams(search);
  const validQuery = new URLSearchParams();
  for (const [name, isValid] of Object.entries(VALIDATORS[route.name as RouteName] ?? {})) {
    const pathValue = pathParams[name];
    const queryValue = query.get(name);
    if (pathValue !== undefined) {
      if (!isValid(pathValue)) return getStateFromPath(NOT_FOUND_PATH, options);
    } else if (queryValue !== null && isValid(queryValue)) {
      validQuery.set(name, queryValue);
    }
  }
  return validQuery.size > 0 ? getStateFromPath(`${pathname}?${validQuery}`, options) : state;
};
