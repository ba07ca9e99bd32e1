import { createMockServer, replyWithError } from '@testing/mockServer';
import { createTestDevice } from '@testing/testDevice';
import { ApiClient } from './client';
import { toApiError } from './errors';

const UNAUTHORIZED = replyWithError(401, 'UNAUTHORIZED');

/** A client whose access token has expired. */
async function createClient() {
  const server = createMockServer();
  const { tokenStorage } = createTestDevice();
  const onSessionRevoked = jest.fn();
  await tokenStorage.saveTokens({ accessToken: 'expired', refreshToken: 'refresh' });
  server.on('/auth/refresh', { body: { access_token: 'renewed' } });
  server.on('/home', ({ headers }) =>
    headers.Authorization === 'Bearer renewed' ? { body: 'figures' } : UNAUTHORIZED
  );
  const client = new ApiClient('https://api.test', tokenStorage, onSessionRevoked);
  return { server, tokenStorage, onSessionRevoked, client };
}

test('five requests that get 401 together share one refresh', async () => {
  const { client, server } = await createClient();

  const responses = await Promise.all([1, 2, 3, 4, 5].map(() => client.authenticated.get('/home')));

  expect(responses.map(({ data }) => data)).toEqual(Array(5).fill('figures'));
  expect(server.listRequests('/auth/refresh')).toHaveLength(1);
});

test('a refused refresh ends the session', async () => {
  const { client, server, onSessionRevoked } = await createClient();
  server.on('/auth/refresh', UNAUTHORIZED);

  await expect(client.authenticated.get('/home')).rejects.toThrow();

  expect(onSessionRevoked).toHaveBeenCalledWith({ status: 401, code: 'UNAUTHORIZED' });
});

test('a 401 after the refresh ends the session without a second refresh', async () => {
  const { client, server, onSessionRevoked } = await createClient();
  server.on('/home', UNAUTHORIZED);

  await expect(client.authenticated.get('/home')).rejects.toThrow();

  expect(server.listRequests('/auth/refresh')).toHaveLength(1);
  expect(onSessionRevoked).toHaveBeenCalledTimes(1);
});

test('a refresh that finishes after the sign-out stores no token', async () => {
  const { client, server, tokenStorage } = await createClient();
  server.on('/auth/refresh', async () => {
    await client.endSession();
    return { body: { access_token: 'renewed' } };
  });

  await expect(client.authenticated.get('/home')).rejects.toThrow();

  expect(await tokenStorage.loadTokens()).toBeNull();
});

test('requests time out after 20 seconds', async () => {
  const { client, server } = await createClient();

  await client.authenticated.get('/me');

  expect(server.listRequests('/me')[0].timeout).toBe(20_000);
});

test('a captive portal’s page counts as a network failure', async () => {
  const { client, server } = await createClient();
  server.on('/me', { contentType: 'text/html', body: '<html>' });

  await expect(client.authenticated.get('/me').catch(toApiError)).resolves.toEqual({ code: 'NETWORK' });
});
