import { fireEvent, screen } from '@testing-library/react-native';
import { format, t } from '@testing/formatting';
import { loadFixture } from '@testing/mockServer';
import { createTestApp, pressRole } from '@testing/renderApp';
import { buildCsv } from '@/export/buildCsv';
import { buildStockLines } from './buildStockLines';
import { buildStockTable } from './buildStockTable';

const stock = loadFixture('stats-stock');
const [firstBrand, secondBrand] = stock.brand_options;

async function openStock() {
  const app = createTestApp();
  await app.signIn();
  await pressRole('button', 'Stock');
  return app;
}

async function chooseFirstBrand() {
  await pressRole('button', 'Brand: All brands');
  await pressRole('radio', firstBrand.name);
}

test('the filter keeps its label and options while the next response loads', async () => {
  const app = await openStock();
  app.server.on('/stats/stock', () => new Promise(() => {}));

  await chooseFirstBrand();
  await pressRole('button', `Brand: ${firstBrand.name}`);

  expect(screen.getByRole('radio', { name: secondBrand.name })).toBeOnTheScreen();
});

test('the filter lists its value when the response no longer does', async () => {
  const app = await openStock();
  app.server.on('/stats/stock', { body: { ...stock, brand_options: [] } });

  await chooseFirstBrand();
  await pressRole('button', `Brand: ${firstBrand.name}`);

  expect(screen.getByRole('radio', { name: firstBrand.name })).toBeChecked();
});

test('the filter can be searched', async () => {
  await openStock();
  await pressRole('button', 'Brand: All brands');

  fireEvent.changeText(screen.getByLabelText('Search'), secondBrand.name);

  expect(screen.getByRole('radio')).toHaveTextContent(secondBrand.name);
});

test('clearing the filter requests all brands', async () => {
  const app = await openStock();
  await chooseFirstBrand();

  await pressRole('button', 'Clear the brand filter');

  const brands = app.server.listRequests('/stats/stock').map(({ params }) => params.brand);
  expect(brands).toEqual([undefined, firstBrand.code, undefined]);
});

test('carried-forward stock is a dashed line that joins its neighbours', () => {
  const months = [false, false, true, false, false].map((isCarriedForward, index) => ({
    ...stock.months[0],
    stock_value: index,
    is_carried_forward: isCarriedForward,
  }));

  expect(buildStockLines(months, t)).toMatchObject([
    { type: 'line', values: [0, 1, null, 3, 4] },
    { type: 'dashed', values: [null, 1, 2, 3, null] },
  ]);
});

test('the file names the filters and marks carried-forward stock', () => {
  const figures = { purchased_value: null, sold_value: null, stock_value: '100.50', stock_qty: '4' };
  const months = [{ ...figures, month: '2026-02-01', is_carried_forward: true, carried_forward_shop_count: 1 }];

  const table = buildStockTable({ ...stock, months }, { brand: { code: 'V', name: 'Valdora' } }, t, format);

  expect(buildCsv(table, '.', t).split('\r\n')[1]).toBe('2026-02,All groups,Valdora,,,100.5,4,1');
});
