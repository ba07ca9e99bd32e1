import { screen, within } from '@testing-library/react-native';
import { format, t } from '@testing/formatting';
import { loadFixture } from '@testing/mockServer';
import { createTestApp, pressText } from '@testing/renderApp';
import { buildDayTable } from './buildForecastTables';

const data = loadFixture('stats-forecast');

async function openForecast(changes) {
  const app = createTestApp();
  app.server.on('/stats/forecast', { body: { ...data, ...changes } });
  await app.signIn();
  await pressText('November forecast');
}

const withinDailyTarget = () => within(screen.getByTestId('tile-required-daily'));

test('a month that has passed last year says so', async () => {
  await openForecast({ pace: { ...data.pace, required_revenue: '0', required_daily_revenue: '0' } });

  expect(withinDailyTarget().getByText('Already matched')).toBeOnTheScreen();
});

test('a month without sales last year has no target', async () => {
  await openForecast({
    forecast: { ...data.forecast, previous_revenue: '0' },
    pace: { ...data.pace, required_revenue: '0', required_daily_revenue: '0' },
  });

  expect(withinDailyTarget().getByText('No sales last year')).toBeOnTheScreen();
});

test("the forecast is hidden before the month's first sale", async () => {
  await openForecast({ forecast: null, pace: null, seasonal_estimate: null });

  expect(screen.getByText('No forecast yet')).toBeOnTheScreen();
});

test('a future day exports a projection and no actual revenue', () => {
  const lastRow = buildDayTable(data, t, format).rows.at(-1);

  expect(lastRow.cells).toMatchObject({
    revenue: { value: null },
    actual: { value: null },
    projected: { value: data.forecast.revenue },
  });
});
