import { randomUUID } from 'node:crypto';

import { runSupplierCommand } from './control';
import { type FeedRows, uploadFeed, type UploadOptions } from './feed';
import { requestJson } from './http';
import { getServerUrl } from './servers';

export const TEST_PASSWORD = 'browser-test-password';

export interface Login {
  email: string;
  password: string;
}

export interface CompanyOptions {
  name?: string;
  /** Shop names by code. The default is one shop, `{ A: 'Shop A' }`. */
  shops?: Record<string, string>;
  timeZone?: string;
  currency?: string;
}

export interface InvitedCompany {
  id: string;
  feedKey: string;
  adminEmail: string;
  invitationCode: string;
}

export interface TestCompany {
  id: string;
  feedKey: string;
  admin: Login;
  /** Shop ids by code. */
  shopIds: Record<string, string>;
  /** Creates a manager of all shops, unless the options say otherwise. */
  createUser(options?: { role?: 'admin' | 'manager'; shopCodes?: string[] }): Promise<Login>;
  uploadFeed(rows: FeedRows, options?: UploadOptions): Promise<void>;
  /** Sets the licence's last day, an ISO date. */
  setLicence(expiryDate: string): Promise<void>;
}

export function createUniqueEmail(prefix = 'user'): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Runs `company create` and nothing else: the company has no shop, and its admin's invitation is open. */
export async function createInvitedCompany(options: Omit<CompanyOptions, 'shops'> = {}): Promise<InvitedCompany> {
  const { name = 'Test company', timeZone = 'Europe/Rome', currency = 'EUR' } = options;
  const adminEmail = createUniqueEmail('admin');
  const output = await runSupplierCommand(
    ...['company', 'create', '--name', name, '--licence-expires', '2027-12-31', '--time-zone', timeZone],
    ...['--currency', currency, '--admin-email', adminEmail, '--json']
  );
  const created: { company_id: string; feed_key: string; invitation_code: string } = JSON.parse(output);
  return { id: created.company_id, feedKey: created.feed_key, adminEmail, invitationCode: created.invitation_code };
}

/** Creates a licensed company with shops and an admin who can sign in. */
export async function createCompany({
  shops = { A: 'Shop A' },
  ...options
}: CompanyOptions = {}): Promise<TestCompany> {
  const apiUrl = getServerUrl('E2E_API_URL');
  const acceptInvitation = (code: string) =>
    requestJson<{ access_token: string }>(`${apiUrl}/auth/invitations/accept`, {
      body: { code, password: TEST_PASSWORD },
    });

  const { id, feedKey, adminEmail, invitationCode } = await createInvitedCompany(options);
  const { access_token: token } = await acceptInvitation(invitationCode);

  const shopIds: Record<string, string> = {};
  for (const [code, name] of Object.entries(shops)) {
    shopIds[code] = (await requestJson<{ id: string }>(`${apiUrl}/admin/pos`, { token, body: { code, name } })).id;
  }

  return {
    id,
    feedKey,
    admin: { email: adminEmail, password: TEST_PASSWORD },
    shopIds,
    async createUser({ role = 'manager', shopCodes = [] } = {}) {
      const body = { email: createUniqueEmail(role), role, allowed_pos: shopCodes.map((code) => shopIds[code]) };
      const invited = await requestJson<{ invitation_code: string }>(`${apiUrl}/admin/users`, { token, body });
      await acceptInvitation(invited.invitation_code);
      return { email: body.email, password: TEST_PASSWORD };
    },
    uploadFeed: (rows, uploadOptions) => uploadFeed(feedKey, rows, uploadOptions),
    async setLicence(expiryDate) {
      await runSupplierCommand('company', 'set-licence', id, expiryDate);
    },
  };
}
