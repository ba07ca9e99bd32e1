import { screen } from '@testing-library/react-native';
import { loadFixture } from '@testing/mockServer';
import { createTestApp, pressRole } from '@testing/renderApp';

test('without a count the months are shown, and no counted quantity of zero', async () => {
  const inventory = loadFixture('stats-inventory');
  const app = createTestApp();
  app.server.on('/stats/inventory', {
    body: { ...inventory, rows: [], totals: { ...inventory.totals, counted_on: null } },
  });
  await app.signIn();

  await pressRole('button', 'Inventory');

  expect(screen.getByText('No stock count was reported in the last 12 months.')).toBeOnTheScreen();
  expect(screen.getByText('Nov, to date')).toBeOnTheScreen();
  expect(screen.queryByTestId('tile-counted')).toBeNull();
});
