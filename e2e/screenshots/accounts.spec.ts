import { createCompany, expect, test, TODAY } from '../support';
import { openMenuEntry, pressSheetButton } from '../support/navigation';

const SHEET = { fullContent: false };

test('Invitation and password reset', async ({ page, t, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('button', { name: t('auth.haveInvitation') }).click();
  await page.getByRole('button', { name: t('auth.createAccount') }).click();
  await captureScreen('invitation');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('auth.forgotPassword') }).click();
  await captureScreen('reset-password');
  await page.getByRole('button', { name: t('auth.haveCode') }).click();
  await captureScreen('reset-password-code');
});

test('Settings', async ({ page, t, demo, signIn, captureScreen }) => {
  await signIn(demo.owner);
  await openMenuEntry(page, t('screens.settings'), t('screens.more'));
  await captureScreen('settings');

  await page.getByRole('button', { name: t('settings.decimalSeparator') }).click();
  await captureScreen('settings-separator', SHEET);
  await pressSheetButton(page, t('common.close'));

  await page.getByRole('button', { name: demo.owner.email }).click();
  await captureScreen('settings-sign-out', SHEET);
  await pressSheetButton(page, t('common.cancel'));

  await page.getByRole('button', { name: t('auth.changePassword') }).click();
  await captureScreen('change-password');
});

test('Exports', async ({ page, t, demo, signIn, captureScreen }) => {
  await signIn(demo.owner);
  await openMenuEntry(page, t('screens.exports'), t('screens.more'));
  await captureScreen('exports-empty');

  await page.getByRole('button', { name: t('exportFiles.openProfitability') }).click();
  await page.getByRole('button', { name: t('csv.export'), exact: true }).click();
  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByRole('button', { name: '.csv' })).toBeVisible();
  await captureScreen('exports');

  await page.getByRole('button', { name: '.csv' }).click();
  await captureScreen('exports-actions', SHEET);
  await pressSheetButton(page, t('exportFiles.rename'));
  await captureScreen('exports-rename', SHEET);
});

test('Admin', async ({ page, t, signIn, captureScreen }) => {
  const company = await createCompany({ name: 'Mercato Verde', shops: { CEN: 'Centro', STA: 'Stazione' } });
  const manager = await company.createUser({ shopCodes: ['CEN'] });
  const receipt = {
    pos_code: 'CEN',
    date: TODAY,
    doc_type: 'receipt',
    hour: 9,
    count: 1,
    revenue: 9,
    cost: 6,
  } as const;
  await company.uploadFeed({ sale_docs: [receipt] });
  await company.uploadFeed(
    {
      sale_docs: [
        { ...receipt, pos_code: 'X' },
        { ...receipt, hour: 25 },
      ],
    },
    { expectedStatus: 'failed' }
  );
  await signIn(company.admin);
  await openMenuEntry(page, t('screens.admin'), t('screens.more'));

  await page.getByRole('button', { name: t('admin.users.invite') }).click();
  await page.getByLabel(t('auth.email')).fill(`new-${manager.email}`);
  await page.getByRole('checkbox', { name: 'Stazione' }).click();
  await captureScreen('admin-invite');
  await pressSheetButton(page, t('admin.users.sendInvitation'));
  await expect(page.getByTestId('secret')).toBeVisible();
  await captureScreen('admin-invitation-code', SHEET);
  await pressSheetButton(page, t('common.done'));
  await captureScreen('admin-users');

  await page.getByRole('button', { name: `new-${manager.email}` }).click();
  await captureScreen('admin-user');
  await pressSheetButton(page, t('common.close'));

  await page.getByRole('tab', { name: t('admin.tabs.shops') }).click();
  await captureScreen('admin-shops');
  await page.getByRole('button', { name: 'Centro' }).click();
  await captureScreen('admin-shop', SHEET);
  await pressSheetButton(page, t('common.close'));

  await page.getByRole('tab', { name: t('admin.tabs.feed') }).click();
  await captureScreen('admin-feed');
  await page.getByRole('button', { name: t('admin.feed.statuses.failed') }).click();
  await captureScreen('admin-import', SHEET);
});
