import { expect, test } from '../support';

for (const login of ['owner', 'stress'] as const) {
  test(`Guarantees as ${login}`, async ({ page, t, demo, signIn, captureScreen }) => {
    await signIn(demo[login]);
    await page.getByRole('button', { name: t('screens.guarantees'), exact: true }).click();
    await expect(page.getByTestId('operator-ranking')).toBeVisible();
    await captureScreen(`guarantees-${login}`);
  });
}

test('Guarantees without data', async ({ page, t, demo, signIn, captureScreen }) => {
  await signIn(demo.empty);
  await page.getByRole('tab', { name: t('screens.more') }).click();
  await page.getByRole('button', { name: t('screens.guarantees') }).click();
  await expect(page.getByText(t('guarantees.noGuarantees'))).toBeVisible();
  await captureScreen('guarantees-empty');
});
