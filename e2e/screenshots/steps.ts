import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getBar } from '../support/gantt';

/** One action on the way to a state. `t` has the language that the app is showing. */
export type Step = (page: Page, t: TFunction) => Promise<unknown>;

/** Presses the topmost button, radio button or switch whose name contains the text of `key`. */
export function pressControl(key: string, values = {}): Step {
  return (page, t) => {
    const name = t(key, values);
    return page
      .getByRole('button', { name })
      .or(page.getByRole('radio', { name }))
      .or(page.getByRole('switch', { name }))
      .last()
      .click();
  };
}

export function pressText(text: string): Step {
  return (page) => page.getByText(text).filter({ visible: true }).first().click();
}

export function pressLabel(label: string | RegExp): Step {
  return (page) => page.getByLabel(label).filter({ visible: true }).first().click();
}

export function pressBar(taskName: string): Step {
  return (page) => getBar(page, taskName).click();
}

export function fillField(key: string, text: string): Step {
  return (page, t) =>
    page
      .getByRole('textbox', { name: t(key) })
      .last()
      .fill(text);
}

export function waitForText(key: string, values = {}): Step {
  return (page, t) => page.getByText(t(key, values)).filter({ visible: true }).first().waitFor();
}

export function chooseFile(name: string, lines: string[]): Step {
  return async (page, t) => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressControl('fileImport.chooseFile')(page, t),
    ]);
    const buffer = Buffer.from(lines.join('\n'));
    await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer });
  };
}

/** Answers the requests that match `url` with an error of the API. */
export function failRequests(url: RegExp, status: number, code: string): Step {
  return (page) => page.route(url, (route) => route.fulfill({ status, json: { code } }));
}

export const goOffline: Step = async (page) => {
  await page.context().setOffline(true);
  // `setOffline` does not end a long poll in flight. A return to the foreground replaces it.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
};

/** For a failure that the state causes on purpose: a console error would fail the run. */
export const ignoreErrorReports: Step = (page) =>
  page.evaluate(() => void (console.error = () => undefined));

export const waitForData: Step = (page, t) =>
  expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);

export const waitForToastToHide: Step = (page) =>
  page.getByRole('alert').waitFor({ state: 'hidden' });

export const scrollToEnd: Step = (page) =>
  page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
