import { expect, test } from '../support';

for (const login of ['owner', 'stress'] as const) {
  test(`Margins as ${login}`, async ({ page, t, demo, signIn, captureScreen }) => {
    await signIn(demo[login]);
    await page.getByRole('tab', { name: t('screens.levels') }).click();
    const movers = page.getByTestId('margin-movers');
    await expect(movers).toBeVisible();
    await captureScreen(`levels-${login}`);

    await movers.getByRole('button', { name: t('levels.by.department') }).click();
    await page.getByRole('radio', { name: t('levels.by.group') }).click();
    await expect(page.getByRole('radio')).toHaveCount(0);
    await captureScreen(`levels-group-movers-${login}`, { fullContent: false });

    const bar = movers.getByTestId(/^bar-/).first();
    const barId = (await bar.getAttribute('data-testid')) ?? '';
    await bar.click();
    await expect(page.getByTestId(barId.replace('bar-', 'row-'))).toBeInViewport({ ratio: 1 });
    await captureScreen(`levels-revealed-${login}`, { fullContent: false });
  });
}

test('Margins by group alone', async ({ page, t, demo, signIn, captureScreen }) => {
  await signIn(demo.owner);
  await page.getByRole('tab', { name: t('screens.levels') }).click();
  await page.getByRole('button', { name: t('levels.firstLevel') }).click();
  await captureScreen('levels-picker', { fullContent: false });

  await page.getByRole('radio', { name: t('levels.names.group') }).click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen('levels-groups');
});

test('Margins without sales', async ({ page, t, demo, signIn, captureScreen }) => {
  await signIn(demo.empty);
  await page.getByRole('tab', { name: t('screens.levels') }).click();
  await expect(page.getByText(t('states.emptyTitle'))).toBeVisible();
  await captureScreen('levels-empty');
});
