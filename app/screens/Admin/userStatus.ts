import type { Schemas } from '@/api/types';

export const STATUS_STYLES = {
  active: { icon: 'account', tone: 'primary' },
  invited: { icon: 'email-fast', tone: 'warning' },
  expired: { icon: 'email-alert', tone: 'negative' },
  mailFailed: { icon: 'email-alert', tone: 'negative' },
  disabled: { icon: 'account-off', tone: 'negative' },
} as const;

export function getUserStatus({ status, invitation }: Schemas['AdminUser']): keyof typeof STATUS_STYLES {
  if (status !== 'invited') return status;
  if (invitation?.expired) return 'expired';
  return invitation?.mail_status === 'failed' ? 'mailFailed' : 'invited';
}
