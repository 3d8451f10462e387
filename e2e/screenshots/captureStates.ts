import { createI18n } from '@Locales/i18n';
import { expect, type Page, test } from '@playwright/test';
import { type Language, LANGUAGES } from '@Types/language';

import { type Step, waitForData } from './steps';

export interface ScreenState {
  /** `:projectId` stands for the scenario's site. */
  path: string;
  steps?: Step[];
  /** These show a toast or a validation message, which keeps its language. They run in each. */
  messageSteps?: Step[];
  /** Like `messageSteps`, for a dialog. Escape closes it again. */
  dialogSteps?: Step[];
  /** Limits the state to the window widths that have it. */
  widths?: number[];
}

export type ScreenStates = Record<string, ScreenState>;

export const GANTT_PATH = '/sites/:projectId';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const IDLE_FRAME_COUNT = 3;
const FILE_FILTER = new RegExp(process.env.SCREENSHOT_FILTER ?? '');
const i18n = createI18n('en');

/** Resolves when the document has not changed for `IDLE_FRAME_COUNT` frames. */
function waitForIdleDocument(page: Page) {
  return page.evaluate(async (idleFrameCount) => {
    let remainingFrameCount = idleFrameCount;
    const observer = new MutationObserver(() => (remainingFrameCount = idleFrameCount));
    observer.observe(document, { attributes: true, childList: true, subtree: true });
    while (remainingFrameCount-- > 0) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}

/** Changes the browser's language, which the app follows without a reload. */
function setLanguage(page: Page, language: Language) {
  return page.evaluate((language) => {
    Object.defineProperty(navigator, 'languages', { value: [language], configurable: true });
    document.documentElement.lang = language;
    dispatchEvent(new Event('languagechange'));
  }, language);
}

async function runSteps(page: Page, steps: Step[], language: Language) {
  for (const runStep of steps) {
    await waitForIdleDocument(page);
    await runStep(page, i18n.getFixedT(language));
    // Moving the pointer away clears the hover state that a click leaves.
    await page.mouse.move(0, 0);
  }
}

/** The development export lacks the PC client's style sheet, which has the line-breaking rules. */
export function addPageStyles(page: Page) {
  return page.addStyleTag({ path: 'desktop/public/page.css' });
}

async function openState(page: Page, { path, steps = [] }: ScreenState, projectId: string) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  await page.goto(path.replace(':projectId', projectId));
  await addPageStyles(page);
  await page.getByRole('button').first().waitFor();
  await runSteps(page, [waitForData, ...steps, waitForData], 'en');
}

/** The pictures of the state with `name` that pass SCREENSHOT_FILTER, grouped by language. */
function listPictures(name: string) {
  const size = test.info().project.name;
  return LANGUAGES.map((language) => ({
    language,
    files: COLOR_SCHEMES.map((colorScheme) => ({
      colorScheme,
      path: `screenshots/${size}/${language}-${colorScheme}/${name}.png`,
    })).filter(({ path }) => FILE_FILTER.test(path)),
  })).filter(({ files }) => files.length > 0);
}

/** Takes the open page in each language and theme. */
export async function capturePage(page: Page, name: string, state: Partial<ScreenState> = {}) {
  const { messageSteps = [], dialogSteps } = state;
  for (const { language, files } of listPictures(name)) {
    await setLanguage(page, language);
    await runSteps(page, dialogSteps ?? messageSteps, language);
    for (const { colorScheme, path } of files) {
      await page.emulateMedia({ colorScheme });
      await waitForIdleDocument(page);
      await page.screenshot({ path, animations: 'disabled' });
    }
    if (dialogSteps) await page.keyboard.press('Escape');
  }
}

/** Loads each state once. A state that fails is reported, and the others are still taken. */
export async function captureStates(
  page: Page,
  scenario: string,
  states: ScreenStates,
  projectId = '',
) {
  const { width, height } = test.info().project.use.viewport;
  for (const [stateName, state] of Object.entries(states)) {
    const name = `${scenario}-${stateName}`;
    if (state.widths?.includes(width) === false || listPictures(name).length === 0) continue;
    const isRotated = state.path === GANTT_PATH && width < height;
    await page.setViewportSize(isRotated ? { width: height, height: width } : { width, height });
    const capture = openState(page, state, projectId).then(() => capturePage(page, name, state));
    await expect.soft(capture, name).resolves.toBeUndefined();
  }
}
