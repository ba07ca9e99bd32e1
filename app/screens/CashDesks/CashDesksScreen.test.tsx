import { screen } from '@testing-library/react-native';
import { format } from '@testing/formatting';
import { loadFixture, replyWithError, type Reply } from '@testing/mockServer';
import { createTestApp, pressRole, pressTab } from '@testing/renderApp';
import { buildHeatMapModel } from './heatMapModel';
import { getSlotCell } from './timeSlots';

const data = loadFixture('stats-cash-desks');

describe('an hour after the last sync', () => {
  const slot = { ...data.time_slots[0], hour: 17, receipt_count: 0, receipt_revenue: '0' };
  const cell = { hour: 17, receipt_count: 0, average_receipt_count: '0' };
  const rows = [3, 4].map((weekday) => ({ weekday, day_count: 1, cells: [cell] }));
  const buildPeriodData = (from: string) => ({
    ...data,
    period: { from, to: '2026-11-19' },
    heat_map: { hours: [17], rows, max_average_receipt_count: '1' },
  });
  const listAverages = (from: string) =>
    buildHeatMapModel(buildPeriodData(from), format)?.rows.map(({ label, cells }) => [label, cells[0]?.average]);

  test('has no value in the time slots of today', () => {
    expect(getSlotCell(data, slot, 'receipt_count')).toMatchObject({ value: null, delta: null });
  });

  test('has no value before the first sync of today', () => {
    expect(getSlotCell({ ...data, intraday_comparison: null }, slot, 'receipt_count').value).toBeNull();
  });

  test('is zero in the time slots of a longer period', () => {
    expect(getSlotCell(buildPeriodData('2026-11-13'), slot, 'receipt_count').value).toBe(0);
  });

  test('has no value in today’s row of a week’s heat map', () => {
    expect(listAverages('2026-11-13')).toEqual([
      ['Wed', '0'],
      ['Thu', null],
    ]);
  });

  test('has no value in today’s row of a heat map before the first sync', () => {
    const model = buildHeatMapModel({ ...buildPeriodData('2026-11-13'), intraday_comparison: null }, format);

    expect(model?.rows.map(({ cells }) => cells[0]?.average)).toEqual(['0', null]);
  });

  test('is zero in a heat map that also holds an earlier Thursday', () => {
    expect(listAverages('2026-11-12')).toEqual([
      ['Wed', '0'],
      ['Thu', '0'],
    ]);
  });
});

describe('the desk sheet', () => {
  const [desk] = data.desks;
  const deskName = new RegExp(`^Desk ${desk.desk_code};`);

  async function openDesk(deskReply: Reply | Promise<Reply>) {
    const app = createTestApp();
    const body = { ...data, shops: data.shops.slice(0, 1), desks: [desk] };
    app.server.on('/stats/cash-desks', ({ params }) => ('desk' in params ? deskReply : { body }));
    await app.signIn();
    await pressTab('Cash desks');
    await pressRole('button', deskName);
    return app;
  }

  test('requests the desk with its shop under the company total', async () => {
    const app = await openDesk({ body: data });

    expect(app.server.listRequests('/stats/cash-desks').map(({ params }) => params)).toEqual([
      { mode: 'day' },
      { mode: 'day', pos: desk.pos_id, desk: desk.desk_code },
    ]);
  });

  test('shows a skeleton while it loads', async () => {
    await openDesk(new Promise(() => undefined));

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('shows a server error with a retry button', async () => {
    await openDesk(replyWithError(503, 'SERVICE_UNAVAILABLE'));

    expect(screen.getByText('The service is temporarily unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('shows its saved figures and their time when offline', async () => {
    const app = await openDesk({ body: data });
    await pressRole('button', 'Close');
    app.server.isOffline = true;

    await pressRole('button', deskName);

    expect(screen.getByText(/^Offline · saved today at/)).toBeOnTheScreen();
    expect(screen.getByText('Operators')).toBeOnTheScreen();
  });

  test('closes when the licence has expired', async () => {
    await openDesk(replyWithError(403, 'LICENCE_EXPIRED'));

    expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
  });
});
