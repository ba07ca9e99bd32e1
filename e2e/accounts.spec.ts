import type { Page } from '@playwright/test';

import {
  createInvitedCompany,
  createUniqueEmail,
  expect,
  test,
  TEST_PASSWORD,
  TODAY,
  uploadFeed,
  waitForMail,
  YESTERDAY,
} from './support';
import { openMenuEntry, pressSheetButton } from './support/navigation';

const LICENCE_MESSAGE = 'Licence not active – contact your software supplier';
const RECEIPT = {
  pos_code: 'A',
  date: TODAY,
  doc_type: 'receipt',
  hour: 10,
  count: 1,
  revenue: 120,
  cost: 90,
} as const;

async function readMailedCode(email: string, subjectPattern?: RegExp): Promise<string> {
  const { text } = await waitForMail(email, subjectPattern);
  return text.match(/\w{4}(-\w{4}){3}/)?.[0] ?? '';
}

async function acceptInvitation(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await page.getByRole('button', { name: 'I have an invitation' }).click();
  await page.getByLabel('Invitation code').fill(await readMailedCode(email));
  await page.getByLabel('New password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
}

async function addShop(page: Page, code: string, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Add shop' }).click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Code', { exact: true }).fill(code);
  await pressSheetButton(page, 'Save');
  await expect(page.getByRole('button', { name })).toBeVisible();
}

test('a new customer goes from licence to first figures', async ({ page, browser }) => {
  test.slow();
  const { adminEmail, feedKey } = await createInvitedCompany();
  const managerEmail = createUniqueEmail('manager');
  const managerPage = await browser.newPage();

  await test.step('the admin accepts the mailed invitation and adds the shops', async () => {
    await acceptInvitation(page, adminEmail);
    await openMenuEntry(page, 'Admin');
    await page.getByRole('tab', { name: 'Shops' }).click();
    await addShop(page, 'A', 'Centro');
    await addShop(page, 'B', 'Stazione');
  });

  await test.step('the first feed fills Home in without a refresh', async () => {
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(page.getByText('Waiting for first data sync')).toBeVisible();
    await uploadFeed(feedKey, { sale_docs: [RECEIPT, { ...RECEIPT, pos_code: 'B', revenue: 900 }] });
    await expect(page.getByTestId('today-card')).toContainText('€1,020');
  });

  await test.step('an invited one-shop manager sees that shop only', async () => {
    await openMenuEntry(page, 'Admin');
    await page.getByRole('button', { name: 'Invite user' }).click();
    await page.getByLabel('E-mail').fill(managerEmail);
    await page.getByRole('checkbox', { name: 'Centro' }).click();
    await pressSheetButton(page, 'Send invitation');
    await pressSheetButton(page, 'Done');
    await acceptInvitation(managerPage, managerEmail);
    await expect(managerPage.getByTestId('today-card')).toContainText('€120');
  });

  await test.step('the disabled manager is signed out on the next request', async () => {
    await page.getByRole('button', { name: managerEmail }).click();
    await pressSheetButton(page, 'Disable user');
    await expect(page.getByText('Disable this user?')).toBeVisible();
    await pressSheetButton(page, 'Disable user');
    await expect(page.getByText('Disabled · Manager · Centro')).toBeVisible();
    await managerPage.getByRole('tab', { name: 'Sales' }).click();
    await expect(managerPage.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });
  await managerPage.close();
});

test('a rejected upload appears in the feed status by itself, with its line and column', async ({
  page,
  company,
  signIn,
}) => {
  await signIn(company.admin);
  await openMenuEntry(page, 'Admin');
  await page.getByRole('tab', { name: 'Data feed' }).click();

  await company.uploadFeed({ sale_docs: [{ ...RECEIPT, pos_code: 'Z' }] }, { expectedStatus: 'failed' });
  await page.getByRole('button', { name: 'Rejected' }).click();

  await expect(page.getByText('sale_docs · line 2 · pos_code')).toBeVisible();
});

test('a replaced feed key is accepted by the feed', async ({ page, company, signIn }) => {
  await signIn(company.admin);
  await openMenuEntry(page, 'Admin');
  await page.getByRole('tab', { name: 'Data feed' }).click();
  await page.getByRole('button', { name: 'Replace key' }).click();
  await pressSheetButton(page, 'Replace key');

  await uploadFeed(await page.getByTestId('secret').innerText(), { sale_docs: [RECEIPT] });
  await pressSheetButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Imported' })).toContainText('1 row');
});

test('a shop with statistics is archived and can be restored', async ({ page, company, signIn }) => {
  await company.uploadFeed({ sale_docs: [RECEIPT] });
  await signIn(company.admin);
  await openMenuEntry(page, 'Admin');
  await page.getByRole('tab', { name: 'Shops' }).click();

  await page.getByRole('button', { name: 'Shop A' }).click();
  await pressSheetButton(page, 'Archive shop');
  await expect(page.getByText('Archive this shop?')).toBeVisible();
  await pressSheetButton(page, 'Archive shop');
  await page.getByRole('button', { name: 'Archived on 19 Nov 2026' }).click();
  await pressSheetButton(page, 'Restore shop');

  await expect(page.getByRole('button', { name: 'Shop A' })).toContainText('Last sync');
});

test('a mailed code resets the password and signs in', async ({ page, company }) => {
  await page.goto('/');
  await page.getByLabel('E-mail').fill(company.admin.email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();

  await page.getByLabel('Reset code').fill(await readMailedCode(company.admin.email, /password/i));
  await page.getByLabel('New password').fill('another-password');
  await page.getByRole('button', { name: 'Set password' }).click();

  await expect(page.getByText('Waiting for first data sync')).toBeVisible();
});

test('the session continues after a change of password', async ({ page, company, signIn }) => {
  await signIn(company.admin);
  await openMenuEntry(page, 'Settings');
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(company.admin.password);
  await page.getByLabel('New password').fill('another-password');
  await page.getByRole('button', { name: 'Set password' }).click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await company.uploadFeed({ sale_docs: [RECEIPT] });
  await page.reload();

  await expect(page.getByTestId('today-card')).toContainText('€120');
});

test('an expired licence blocks saved figures and keeps Settings', async ({ page, company, signIn }) => {
  await company.uploadFeed({ sale_docs: [RECEIPT] });
  await signIn(company.admin);
  await expect(page.getByTestId('today-card')).toBeVisible();

  await company.setLicence(YESTERDAY);
  await page.reload();

  await expect(page.getByText(LICENCE_MESSAGE)).toBeVisible();
  await expect(page.getByTestId('today-card')).toHaveCount(0);
  await openMenuEntry(page, 'Settings');
  await expect(page.getByText('Expired on 18 Nov 2026')).toBeVisible();
});

test('the language changes at once, offline too', async ({ page, context, company, signIn }) => {
  await signIn(company.admin);
  await context.setOffline(true);
  await openMenuEntry(page, 'Settings');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Italiano' }).click();

  await expect(page.getByText('Valida fino al 31 dic 2027')).toBeVisible();
});
