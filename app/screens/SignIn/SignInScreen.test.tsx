import { screen } from '@testing-library/react-native';
import { replyWithError } from '@testing/mockServer';
import { createTestApp, pressRole } from '@testing/renderApp';

test('empty fields get inline errors and send no request', async () => {
  const app = createTestApp();
  await app.start();
  await pressRole('button', 'Sign in');

  expect(screen.getByText('Enter your e-mail address')).toBeOnTheScreen();
  expect(app.server.listRequests('/auth/login')).toEqual([]);
});

test('a wrong password is named', async () => {
  const app = createTestApp();
  app.server.on('/auth/login', replyWithError(401, 'INVALID_CREDENTIALS'));
  await app.signIn();

  expect(screen.getByText('Wrong e-mail or password')).toBeOnTheScreen();
});

test('the retry toast signs in once the server is reachable', async () => {
  const app = createTestApp();
  app.server.isOffline = true;
  await app.signIn();
  app.server.isOffline = false;
  await pressRole('button', 'Retry');

  expect(screen.getByTestId('today-card')).toBeOnTheScreen();
});

test('tokens are kept out of the key-value storage', async () => {
  const app = createTestApp();
  await app.signIn();

  expect(await app.device.tokenStorage.loadTokens()).toMatchObject({ refreshToken: 'fake-refresh-token' });
  expect([...app.device.storage.rows.values()].join()).not.toMatch(/fake-(access|refresh)-token/);
});
