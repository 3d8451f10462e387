import { screen, within } from '@testing-library/react-native';
import { createId } from '@Utils/ids';

import { buildMembership, buildProject, buildUser } from '../records';
import { pressControl } from './actions';
import { renderApp } from './renderApp';

export function buildProjects(count: number) {
  return Array.from({ length: count }, (_, index) => buildProject({ name: `Site ${index + 1}` }));
}

export function renderSharedProject(role: 'editor' | 'viewer') {
  const user = buildUser();
  const project = buildProject({ ownerId: createId() });
  return renderApp({ user, records: [project, buildMembership(project, user, { role })] });
}

/** FlashList recycles its cells, so their order on screen is that of their offsets. */
export function listSiteNames() {
  const getOffset = (element) => element.props.style?.top ?? getOffset(element.parent);
  return screen
    .getAllByTestId('site-card')
    .sort((left, right) => getOffset(left) - getOffset(right))
    .map((card) => within(card).getByText(/^Site \d/).props.children);
}

export function listSheetLabels(title: string) {
  const texts = within(screen.getByLabelText(title)).getAllByText(/./);
  return texts.map((text) => text.props.children).filter((label) => label !== title);
}

export async function chooseMenuItem(siteName: string, itemLabel: string) {
  await pressControl(`Menu: ${siteName}`);
  await pressControl(itemLabel);
}
