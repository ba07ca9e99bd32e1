import { expect, test } from '../support';

for (const login of ['owner', 'stress'] as const) {
  test(`Profitability as ${login}`, async ({ page, t, demo, signIn, captureScreen }) => {
    await signIn(demo[login]);
    await page.getByRole('button', { name: t('screens.profitability') }).click();

    for (const mode of ['day', 'week', 'month', 'year'] as const) {
      await page.getByRole('tab', { name: t(`period.units.${mode}`) }).click();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      if (mode === 'week') await page.getByRole('img', { name: t('measures.revenue') }).tap();
      await captureScreen(`profitability-${mode}-${login}`);
    }
  });
}
