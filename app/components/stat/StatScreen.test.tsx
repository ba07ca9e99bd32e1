import { act, screen } from '@testing-library/react-native';
import { loadFixture, replyWithError } from '@testing/mockServer';
import { getSocket } from '@testing/mockSocket';
import { createTestApp, flushPendingWork, pressRole } from '@testing/renderApp';
import { AppState, RefreshControl } from 'react-native';

const LICENCE_MESSAGE = 'Licence not active – contact your software supplier';

function buildHome(revenue: string) {
  const body = loadFixture('home');
  body.today.current.revenue = revenue;
  return { body };
}

async function startWithRevenue(revenue: string) {
  const app = createTestApp();
  app.server.on('/home', buildHome(revenue));
  await app.signIn();
  return app;
}

async function runAndFlush(action: () => unknown) {
  await act(async () => action());
  await flushPendingWork();
}

const pullToRefresh = () => runAndFlush(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

const changeAppState = (state: string) =>
  runAndFlush(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.filter(([type]) => type === 'change')
      .forEach(([, listener]) => listener(state))
  );

describe('states', () => {
  test('shows the skeleton while the first response is pending', async () => {
    const app = createTestApp();
    app.server.on('/home', () => new Promise(() => undefined));
    await app.signIn();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('offers a retry after a timeout', async () => {
    const app = createTestApp();
    app.server.on('/home', 'timeout');
    await app.signIn();
    expect(screen.getByText('The server is taking too long')).toBeOnTheScreen();

    app.server.on('/home', buildHome('111'));
    await pressRole('button', 'Retry');

    expect(screen.getByText('€111')).toBeOnTheScreen();
  });

  test('says that no data is saved when the first request finds no network', async () => {
    const app = createTestApp();
    app.server.on('/home', 'network');
    await app.signIn();

    expect(screen.getByText('Offline – no saved data')).toBeOnTheScreen();
  });

  test('dates the saved figures when the server fails', async () => {
    const app = await startWithRevenue('111');
    app.server.on('/home', replyWithError(503, 'SERVICE_UNAVAILABLE'));
    await pullToRefresh();

    expect(screen.getByText('Not updated · saved today at 15:40')).toBeOnTheScreen();
  });

  test('a refusal replaces the saved figures', async () => {
    const app = await startWithRevenue('111');
    app.server.on('/home', replyWithError(403, 'FORBIDDEN'));
    await pullToRefresh();

    expect(screen.getByText('You can’t view these figures')).toBeOnTheScreen();
    expect(screen.queryByText('€111')).toBeNull();
  });
});

describe('refreshing', () => {
  test('opening the screen makes one request', async () => {
    const app = await startWithRevenue('111');

    expect(app.server.listRequests('/home')).toHaveLength(1);
  });

  test.each([
    ['a pull', pullToRefresh],
    ['a feed update', () => runAndFlush(() => getSocket().emit('feed_updated'))],
    ['returning to the app', () => changeAppState('active')],
  ])('%s loads the new figures', async (_name, trigger) => {
    const app = await startWithRevenue('111');
    app.server.on('/home', buildHome('222'));
    await trigger();

    expect(screen.getByText('€222')).toBeOnTheScreen();
  });

  test('reconnecting removes the offline banner', async () => {
    const app = await startWithRevenue('111');
    app.server.isOffline = true;
    await runAndFlush(() => app.device.setOnline(false));
    expect(screen.getByText(/^Offline · saved/)).toBeOnTheScreen();

    app.server.isOffline = false;
    await runAndFlush(() => app.device.setOnline(true));

    expect(screen.queryByText(/^Offline · saved/)).toBeNull();
  });

  test('the live connection closes in the background', async () => {
    await startWithRevenue('111');
    await changeAppState('background');

    expect(getSocket().active).toBe(false);
  });
});

describe('cache', () => {
  test('saved figures appear after a restart, before the network answers', async () => {
    const app = await startWithRevenue('111');
    app.server.on('/home', () => new Promise(() => undefined));
    await app.restart();

    expect(screen.getByText('€111')).toBeOnTheScreen();
  });

  test('Home cached yesterday shows its own date instead of "Today"', async () => {
    const app = await startWithRevenue('111');
    app.server.isOffline = true;
    app.device.now = new Date('2026-11-20T09:00:00+01:00');
    await app.restart();

    expect(screen.getByRole('heading', { name: '19 Nov' })).toBeOnTheScreen();
    expect(screen.queryByText('Today')).toBeNull();
  });

  test('a late response never appears under the newly selected shop', async () => {
    const app = createTestApp();
    let answerCompanyTotal;
    app.server.on('/home', ({ params }) =>
      params.pos ? buildHome('222') : new Promise((resolve) => (answerCompanyTotal = () => resolve(buildHome('111'))))
    );
    await app.signIn();
    await pressRole('button', 'Point of sale: Company total');
    await pressRole('radio', /Centro/);
    await runAndFlush(answerCompanyTotal);

    expect(screen.getByText('€222')).toBeOnTheScreen();
    expect(screen.queryByText('€111')).toBeNull();
  });

  test('a persisted shop that is no longer allowed returns to the company total', async () => {
    const app = await startWithRevenue('111');
    await pressRole('button', 'Point of sale: Company total');
    await pressRole('radio', /Centro/);
    const profile = loadFixture('me');
    app.server.on('/me', { body: { ...profile, shops: profile.shops.filter(({ name }) => name !== 'Centro') } });
    await app.restart();

    expect(screen.getByRole('button', { name: 'Point of sale: Company total' })).toBeOnTheScreen();
  });

  test('a change of allowed shops deletes the saved figures from the device', async () => {
    const app = await startWithRevenue('111');
    const profile = loadFixture('me');
    app.server.on('/me', { body: { ...profile, allowed_pos: [profile.shops[0].id] } });
    app.server.on('/home', 'network');
    await app.restart();

    expect([...app.device.storage.rows.keys()].filter((key) => key.startsWith('result:'))).toEqual([]);
  });
});

describe('licence', () => {
  function buildProfile(licence: object) {
    const profile = loadFixture('me');
    return { body: { ...profile, company: { ...profile.company, ...licence } } };
  }

  test('a licence that expires offline blocks the saved figures', async () => {
    const app = await startWithRevenue('111');
    app.server.isOffline = true;
    app.device.now = new Date('2028-01-01T00:30:00+01:00');
    await app.restart();

    expect(screen.getByText(LICENCE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('€111')).toBeNull();
  });

  test('a null expiry date counts as expired', async () => {
    const app = await startWithRevenue('111');
    app.server.on('/me', buildProfile({ licence_expires: null, licence_active: false }));
    await app.restart();

    expect(screen.getByText(LICENCE_MESSAGE)).toBeOnTheScreen();
  });

  test('a renewal unblocks the statistics without signing in again', async () => {
    const app = await startWithRevenue('111');
    app.server.on('/me', buildProfile({ licence_expires: '2026-11-18', licence_active: false }));
    app.server.on('/home', replyWithError(403, 'LICENCE_EXPIRED'));
    await pullToRefresh();

    app.server.on('/me', buildProfile({}));
    app.server.on('/home', buildHome('222'));
    await pressRole('button', 'Check again');

    expect(screen.getByText('€222')).toBeOnTheScreen();
  });
});

describe('session', () => {
  test('a disabled user is signed out with the reason', async () => {
    const app = await startWithRevenue('111');
    app.server.on('/home', replyWithError(403, 'USER_DISABLED'));
    await pullToRefresh();

    expect(screen.getByText('Your account is disabled. Contact your administrator.')).toBeOnTheScreen();
  });

  test('the user stays signed in when the network drops during a token refresh', async () => {
    const app = await startWithRevenue('111');
    app.server.on('/home', replyWithError(401, 'UNAUTHORIZED'));
    app.server.on('/auth/refresh', 'network');
    await pullToRefresh();

    expect(screen.getByText('Offline · saved today at 15:40')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('a second export does not overwrite the first', async () => {
    const app = await startWithRevenue('111');
    await pressRole('button', 'Export');
    await pressRole('button', 'Export');

    expect(app.device.sharing.shareFile.mock.calls.map(([path]) => path.split('/').pop())).toEqual([
      'home_company_2026-11-18_2026-11-19.csv',
      'home_company_2026-11-18_2026-11-19_2.csv',
    ]);
  });

  test('a failed write shows an error and leaves no partial file', async () => {
    const { device } = await startWithRevenue('111');
    const { writeFile } = device.files;
    device.files.writeFile = async (path, text) => {
      await writeFile(path, text.slice(0, 10));
      throw new Error('ENOSPC');
    };
    await pressRole('button', 'Export');

    expect(screen.getByText(/^The file could not be saved/)).toBeOnTheScreen();
    expect(await device.files.listFileNames('exports')).toEqual([]);
  });
});
