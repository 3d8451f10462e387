import { ApiError } from '@Api/ApiError';
import { enterText, pressControl } from '@test/phone/actions';
import { flushUpdates, getRouteName, openScreen, renderApp } from '@test/phone/renderApp';
import { buildMembership, buildProject, buildTask, buildUser } from '@test/records';
import { screen } from '@testing-library/react-native';
import { createId } from '@Utils/ids';
import { Dimensions, Linking } from 'react-native';

const EXPIRY = '2028-01-20T12:00:00.000Z';
const PAID_STATUS = { plan: 'paid', expiresAt: EXPIRY };
const FREE_STATUS = { plan: 'free', expiresAt: null };
const paidUser = buildUser({ plan: 'paid', planExpiresAt: EXPIRY });

async function openPlanWithBilling(methods) {
  const createBilling = () => ({ getPlan: async () => FREE_STATUS, ...methods });
  const app = await renderApp({ user: buildUser(), services: { createBilling } });
  await openScreen('Plan');
  return app;
}

async function expirePlan() {
  jest.setSystemTime(new Date(EXPIRY));
  await flushUpdates(10_000);
}

test('shows the reason and the use against the limits', async () => {
  const project = buildProject();
  await renderApp({ records: [buildProject({ name: 'Culvert' }), project, buildTask(project)] });

  await openScreen('Plan', { reason: 'pdf' });

  expect(screen.getByText(/^Upgrade to print reports/)).toBeOnTheScreen();
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('1 of 50')).toBeOnTheScreen();
});

test('a row of the comparison names both plans for a screen reader', async () => {
  await renderApp();

  await openScreen('Plan');

  expect(
    screen.getByLabelText('Critical path, Free: Not included, Paid: Included'),
  ).toBeOnTheScreen();
});

test('with large text a row of the comparison lists both plans', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
  await renderApp();

  await openScreen('Plan');

  expect(screen.getByText('Free: 50 Paid: Unlimited')).toBeOnTheScreen();
});

test('leads a guest to sign in', async () => {
  await renderApp();
  await openScreen('Plan');

  await pressControl('Sign in to upgrade');

  expect(getRouteName()).toBe('SignIn');
});

test('a purchased plan applies after a restart without a connection', async () => {
  const { services, restartApp } = await openPlanWithBilling({ purchase: async () => PAID_STATUS });
  await pressControl('Upgrade');

  services.createBilling = () => ({ getPlan: () => Promise.reject(new ApiError('offline', '')) });
  await restartApp();
  await openScreen('Plan');

  expect(screen.getByText('Paid plan')).toBeOnTheScreen();
});

test.each([
  ['cancelled', /^Purchase cancelled/],
  ['purchase_rejected', /^The purchase did not go through/],
  ['offline', /^This needs a connection/],
])('a purchase that ends with %s says so', async (code, message) => {
  await openPlanWithBilling({ purchase: () => Promise.reject(new ApiError(code, '')) });

  await pressControl('Upgrade');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test.each([
  [PAID_STATUS, 'Paid plan'],
  [FREE_STATUS, /^This account has no active purchase/],
])('restore shows the result %j', async (status, text) => {
  await openPlanWithBilling({ restore: async () => status });

  await pressControl('Restore purchase');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('production billing offers the sales contact', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ user: buildUser() });
  await openScreen('Plan');

  await pressControl('Upgrade');
  await pressControl('Write e-mail');

  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/^mailto:sales@example\.com\?/));
});

test('a plan expires without a restart', async () => {
  await renderApp({ user: paidUser });
  await openScreen('Plan');
  expect(screen.getByText('Paid plan')).toBeOnTheScreen();

  await expirePlan();

  expect(screen.getByText(/^Your paid plan ended on/)).toBeOnTheScreen();
});

describe('an edit that the plan refuses', () => {
  async function renameAtExpiry(project) {
    await openScreen('EditProject', { projectId: project.id });
    await enterText('Site name', 'Culvert');
    jest.setSystemTime(new Date(EXPIRY));
    await pressControl('Save');
  }

  test('opens the Plan screen for the owner', async () => {
    const projects = [1, 2, 3, 4].map(() => buildProject());
    await renderApp({ user: paidUser, records: projects });

    await renameAtExpiry(projects[3]);

    expect(getRouteName()).toBe('Plan');
  });

  test('tells an editor to ask the owner', async () => {
    const user = buildUser();
    const project = buildProject({
      ownerId: createId(),
      ownerPlan: 'paid',
      ownerPlanExpiresAt: EXPIRY,
      isBeyondFreeLimit: true,
    });
    await renderApp({ user, records: [project, buildMembership(project, user)] });

    await renameAtExpiry(project);

    expect(await screen.findByText(/Ask its owner to upgrade/)).toBeOnTheScreen();
  });
});
