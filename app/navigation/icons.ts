import type { IconName } from '@/components/Icon';

export const SCREEN_ICONS = {
  profitability: 'chart-line',
  levels: 'file-tree',
  cashDesks: 'cash-register',
  sales: 'receipt-text',
  forecast: 'chart-timeline-variant-shimmer',
  shops: 'store',
  flyers: 'newspaper-variant',
  stock: 'package-variant',
  inventory: 'clipboard-check',
  guarantees: 'shield-check',
  exports: 'file-delimited',
  admin: 'account-group',
  settings: 'cog',
} as const satisfies Record<string, IconName>;
