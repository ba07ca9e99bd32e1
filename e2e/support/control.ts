import { expect } from '@playwright/test';

import { requestJson, sendRequest } from './http';
import { getServerUrl } from './servers';

export interface Mail {
  subject: string;
  text: string;
}

/** Runs `flask --app tillsight <args>` for the `company` and `pos` commands, and returns its standard output. */
export async function runSupplierCommand(...args: string[]): Promise<string> {
  return (await sendRequest(`${getServerUrl('E2E_CONTROL_URL')}/commands`, { body: { arguments: args } })).text();
}

export async function loadDemoData(): Promise<void> {
  await sendRequest(`${getServerUrl('E2E_CONTROL_URL')}/demo-data`, { body: {} });
}

export function listMail(recipient: string): Promise<Mail[]> {
  return requestJson(`${getServerUrl('E2E_CONTROL_URL')}/mail?${new URLSearchParams({ to: recipient })}`);
}

/** Waits for a message to `recipient` whose subject matches `subjectPattern`, and returns the latest such message. */
export async function waitForMail(recipient: string, subjectPattern = /./): Promise<Mail> {
  const findMail = async () => (await listMail(recipient)).findLast(({ subject }) => subjectPattern.test(subject));
  await expect.poll(findMail, { message: `mail to ${recipient}`, timeout: 45_000 }).toBeDefined();
  return (await findMail()) as Mail;
}
