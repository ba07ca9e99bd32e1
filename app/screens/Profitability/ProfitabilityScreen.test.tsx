import { fireEvent, screen } from '@testing-library/react-native';
import { format, t } from '@testing/formatting';
import { loadFixture } from '@testing/mockServer';
import { createTestApp, pressRole, pressText } from '@testing/renderApp';
import * as tableLayout from '@/components/table/layout';
import { buildBucketTable } from './buildBucketTable';

const touchAt = (x: number) => ({ nativeEvent: { pageX: x, pageY: 50, locationX: x, locationY: 50 } });

test('the Yesterday card opens the day before today', async () => {
  const app = createTestApp();
  await app.signIn();
  await pressText('Yesterday');

  expect(app.server.listRequests('/stats/profitability').map(({ params }) => params)).toEqual([
    { mode: 'day', to: '2026-11-18' },
  ]);
});

test('dragging on the chart shows the tooltip without rendering the table again', async () => {
  await createTestApp().signIn();
  await pressRole('button', 'Profitability');
  const formatCell = jest.spyOn(tableLayout, 'formatCell');

  const chart = screen.getByRole('img');
  fireEvent(chart, 'responderGrant', touchAt(100));
  fireEvent(chart, 'responderMove', touchAt(300));

  expect(screen.getByTestId('chart-tooltip')).toBeOnTheScreen();
  expect(formatCell).not.toHaveBeenCalled();
});

test('an hour after the last sync has no value instead of zero', () => {
  const data = loadFixture('stats-profitability');
  const bucket = { ...data.buckets[0], hour: 17, current: { revenue: '0', cost: '0', margin: '0' } };
  const hourlyData = { ...data, granularity: 'hour', buckets: [bucket], intraday_comparison: { cutoff_hour: 15 } };

  const [row] = buildBucketTable(hourlyData, 'revenue', t, format).rows;

  expect(row.cells).toMatchObject({ current: { value: null }, delta: { value: null } });
});

test('figures cached yesterday do not say how many shops reported today', async () => {
  const app = createTestApp();
  const coverage = { reported_shop_count: 2, expected_shop_count: 3 };
  app.server.on('/stats/profitability', { body: { ...loadFixture('stats-profitability'), coverage } });
  await app.signIn();
  await pressRole('button', 'Profitability');
  expect(screen.getByText('2 of 3 shops reported today')).toBeOnTheScreen();

  app.server.isOffline = true;
  app.device.now = new Date('2026-11-20T09:00:00+01:00');
  await app.restart();
  await pressRole('button', 'Profitability');

  expect(screen.getByTestId('tile-revenue')).toBeOnTheScreen();
  expect(screen.queryByText('2 of 3 shops reported today')).toBeNull();
});
