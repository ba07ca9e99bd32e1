import { expect, test } from '../support';

test('Home', async ({ page, demo, signIn, captureScreen }) => {
  await signIn(demo.owner);
  await expect(page.getByTestId('today-card')).toBeVisible();
  await captureScreen('home');

  await page.getByTestId('pos-selector').click();
  await captureScreen('home-shop-selector', { fullContent: false });
});

test('Home with extreme data', async ({ page, demo, signIn, captureScreen }) => {
  await signIn(demo.stress);
  await expect(page.getByTestId('today-card')).toBeVisible();
  await captureScreen('home-stress');
});

test('Home before the first sync', async ({ page, t, demo, signIn, captureScreen }) => {
  await signIn(demo.empty);
  await expect(page.getByText(t('home.waitingTitle'))).toBeVisible();
  await captureScreen('home-waiting');
});

test('More', async ({ page, t, demo, signIn, captureScreen }) => {
  await signIn(demo.admin);
  await page.getByRole('tab', { name: t('screens.more') }).click();
  await captureScreen('more');
});

test('Sign-in', async ({ page, t, demo, submitSignIn, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByText(t('auth.tagline'))).toBeVisible();
  await captureScreen('sign-in');

  await submitSignIn(demo.expired);
  await expect(page.getByText(t('errors.LICENCE_EXPIRED'))).toBeVisible();
  await captureScreen('sign-in-licence');
});
