export { expect } from '@playwright/test';

export { createCompany, createInvitedCompany, createUniqueEmail, TEST_PASSWORD } from './company';
export type { Login, TestCompany } from './company';
export { listMail, runSupplierCommand, waitForMail } from './control';
export { getDateDaysAgo, SAME_WEEKDAY_LAST_YEAR, TODAY, YESTERDAY } from './dates';
export { type FeedRows, uploadFeed } from './feed';
export { test } from './fixtures';
export { getServerUrl } from './servers';
