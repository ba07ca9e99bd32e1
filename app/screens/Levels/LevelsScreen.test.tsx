import { fireEvent, screen } from '@testing-library/react-native';
import { createTestApp, pressRole, pressTab } from '@testing/renderApp';

const FRESH_FISH_ROW = 'row-20/20/205';

test("Home's attention item opens the last seven days with its group expanded", async () => {
  const app = createTestApp();
  await app.signIn();

  await pressRole('button', /Fresh fish sold below cost/);

  expect(app.server.listRequests('/stats/levels').map(({ params }) => params)).toEqual([
    { mode: 'rolling_week', level1: 'department', level2: 'group' },
  ]);
  expect(screen.getByTestId(FRESH_FISH_ROW)).toBeOnTheScreen();
});

test('the same attention item reveals its group a second time', async () => {
  await createTestApp().signIn();
  await pressRole('button', /Fresh fish sold below cost/);
  fireEvent.press(screen.getByTestId('row-20'));
  expect(screen.queryByTestId(FRESH_FISH_ROW)).toBeNull();
  await pressTab('Home');

  await pressRole('button', /Fresh fish sold below cost/);

  expect(screen.getByTestId(FRESH_FISH_ROW)).toBeOnTheScreen();
});

test("tapping the remainder's bar shows the next movers", async () => {
  await createTestApp().signIn();
  await pressTab('Margins');

  await pressRole('button', /^2 more/);

  expect(screen.getAllByTestId(/^bar-/)).toHaveLength(6);
});

test('a period that ends today says that today is incomplete', async () => {
  await createTestApp().signIn();

  await pressTab('Margins');

  expect(screen.getByText(/^Today is incomplete/)).toBeOnTheScreen();
});
