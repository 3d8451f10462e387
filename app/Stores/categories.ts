import type { Change } from '@Types/changes';
import { EditError } from '@Types/EditError';
import type { ProjectData } from '@Types/projectData';
import type { Category, HexColor } from '@Types/records';
import { sortByOrder } from '@Utils/collections';
import { createId } from '@Utils/ids';
import { suggestAccent } from '@Utils/suggestAccent';
import { normalizeText } from '@Utils/text';

import { editSchedule } from './edits';
import type { Workspace } from './workspace';

export type CategoryType = 'workType' | 'group';
export type CategoryFields = Pick<Category, 'name' | 'color'>;

/** Returns the project's work types or groups in display order. */
export function listCategories(data: ProjectData, type: CategoryType): Category[] {
  return sortByOrder(type === 'workType' ? data.workTypes : data.groups);
}

export function findCategoryByName(
  categories: readonly Category[],
  name: string,
): Category | undefined {
  return categories.find((category) => normalizeText(category.name) === normalizeText(name));
}

export function countCategoryTasks(data: ProjectData, type: CategoryType, id: string): number {
  return data.tasks.filter((task) => task[`${type}Id`] === id).length;
}

/** Appends a work type or group and resolves to its id, or to the id of one with that name. */
export async function createCategory(
  workspace: Workspace,
  projectId: string,
  type: CategoryType,
  { name, color }: { name: string; color?: HexColor },
): Promise<string> {
  const edit = await editSchedule(workspace, projectId, (data) => {
    const categories = listCategories(data, type);
    const existing = findCategoryByName(categories, name);
    if (existing) return { id: existing.id, changes: [] };

    const id = createId();
    const fields = {
      projectId,
      name: name.trim(),
      color: color ?? suggestAccent(categories),
      order: (categories.at(-1)?.order ?? 0) + 1,
      deleted: false,
    };
    return { id, changes: [{ type, id, fields }] };
  });
  return edit.id;
}

function requireCategoryIndex(categories: readonly Category[], id: string): number {
  const index = categories.findIndex((category) => category.id === id);
  if (index === -1) throw new EditError('recordMissing', `No work type or group has id ${id}.`);
  return index;
}

export async function updateCategory(
  workspace: Workspace,
  type: CategoryType,
  { id, projectId }: Category,
  fields: Partial<CategoryFields>,
): Promise<void> {
  await editSchedule(workspace, projectId, (data) => {
    requireCategoryIndex(listCategories(data, type), id);
    return [{ type, id, fields }];
  });
}

/** Moves a work type or group by `offset` positions in its list. */
export async function moveCategory(
  workspace: Workspace,
  type: CategoryType,
  { id, projectId }: Category,
  offset: number,
): Promise<void> {
  await editSchedule(workspace, projectId, (data) => {
    const categories = listCategories(data, type);
    const index = requireCategoryIndex(categories, id);
    const [moved] = categories.splice(index, 1);
    categories.splice(Math.max(0, index + offset), 0, moved);
    return categories.flatMap((category, order): Change[] =>
      category.order === order ? [] : [{ type, id: category.id, fields: { order } }],
    );
  });
}

/**
 * Tasks keep the deleted id, which reads as none. Clearing it would overwrite the work type or
 * group that a colleague gave the task while offline.
 */
export async function deleteCategory(
  workspace: Workspace,
  type: CategoryType,
  { id, projectId }: Category,
): Promise<void> {
  await editSchedule(workspace, projectId, () => [{ type, id, fields: { deleted: true } }]);
}
