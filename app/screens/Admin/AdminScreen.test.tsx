import { fireEvent, screen } from '@testing-library/react-native';
import { loadFixture, replyWithError } from '@testing/mockServer';
import { createTestApp, pressRole, pressTab, pressText } from '@testing/renderApp';

async function openAdmin(userOverrides = {}) {
  const app = createTestApp();
  const user = { ...loadFixture('admin-users').users[0], id: 'user', email: 'user@example.com', role: 'manager' };
  app.server.on('/admin/users', { body: { users: [{ ...user, ...userOverrides }] } });
  await app.signIn();
  await pressTab('More');
  await pressText('Admin');
  return app;
}

test('saving a manager whose only shop was deleted does not grant all shops', async () => {
  const { server } = await openAdmin({ allowed_pos: ['deleted-shop'] });
  await pressText('user@example.com');
  await pressRole('button', 'Save');

  expect(screen.getByText('Choose at least one shop')).toBeOnTheScreen();
  expect(server.listRequests('/admin/users/user')).toEqual([]);
});

test('a refused deletion shows its reason', async () => {
  const { server } = await openAdmin();
  server.on('/admin/users/user', replyWithError(409, 'LAST_ADMIN'));
  await pressText('user@example.com');
  await pressText('Delete user');
  await pressRole('button', 'Delete user');

  expect(screen.getByText('The company needs at least one active admin')).toBeOnTheScreen();
});

test('closing a form asks first, and cancelling keeps the input', async () => {
  await openAdmin();
  await pressRole('button', 'Invite user');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'new@example.com');
  await pressRole('button', 'Close');
  await pressRole('button', 'Cancel');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('new@example.com');
});
