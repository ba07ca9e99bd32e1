export const more = {
  companySummary: '{{shops}} · licence until {{date}}',
  companySummaryInactive: '{{shops}} · licence not active',
  captions: {
    profitability: 'Day, week, month and year',
    forecast: 'How this month will close',
    shops: 'Shops ranked against last year',
    flyers: 'Revenue and margin of each promotion',
    stock: 'Value, average stock and turnover',
    inventory: 'Counted against book stock',
    guarantees: 'By sales operator',
    admin: 'Users, shops and data feed',
    settings: 'Language, CSV format, appearance',
  },
  savedFiles_zero: 'No saved files',
  savedFiles_one: '{{count}} saved file',
  savedFiles_other: '{{count}} saved files',
};
