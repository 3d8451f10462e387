import { RuntimeContext } from '@Contexts/RuntimeContext';
import { createI18n } from '@Locales/i18n';
import { enterText } from '@test/phone/actions';
import { flushUpdates } from '@test/phone/renderApp';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { PickerPage } from './PickerPage';

const OPTIONS = ['Rebar', 'Rebar crew', 'Steel crew'].map((label) => ({ value: label, label }));

async function renderPicker(props = {}) {
  const handlers = { onSelect: jest.fn(), onCreate: jest.fn(), onClose: jest.fn() };
  render(
    <RuntimeContext value={{ services: {} }}>
      <I18nextProvider i18n={createI18n('en')}>
        <PickerPage searchLabel="Search" options={OPTIONS} {...handlers} {...props} />
      </I18nextProvider>
    </RuntimeContext>,
  );
  await flushUpdates();
  return handlers;
}

async function submitSearch(text: string) {
  await enterText('Search', text);
  fireEvent(screen.getByLabelText('Search'), 'submitEditing');
  await flushUpdates();
}

test('the field takes the focus when there is nothing to choose', async () => {
  await renderPicker({ options: [] });

  expect(screen.getByLabelText('Search')).toHaveProp('autoFocus', true);
});

describe('Return', () => {
  it('chooses an exact match', async () => {
    const { onSelect } = await renderPicker();

    await submitSearch('rebar');

    expect(onSelect).toHaveBeenCalledWith('Rebar');
  });

  it('chooses the only match when no name can be added', async () => {
    const { onSelect } = await renderPicker({ onCreate: undefined });

    await submitSearch('steel');

    expect(onSelect).toHaveBeenCalledWith('Steel crew');
  });

  it('adds a name that matches nothing', async () => {
    const { onCreate } = await renderPicker();

    await submitSearch(' Drywall crew ');

    expect(onCreate).toHaveBeenCalledWith('Drywall crew');
  });

  it.each([
    ['a text that is both a match and a new name', 'steel'],
    ['a name over the length limit', 'x'.repeat(81)],
  ])('does nothing for %s', async (_description, text) => {
    const { onSelect, onCreate } = await renderPicker();

    await submitSearch(text);

    expect(onSelect).not.toHaveBeenCalled();
    expect(onCreate).not.toHaveBeenCalled();
  });
});
