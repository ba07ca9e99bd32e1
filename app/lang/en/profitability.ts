export const profitability = {
  tableTitle: 'Profitability by period',
  chartSummary:
    '{{measure}} for {{dates}}: {{current}}, against {{previous}} last year. The table below lists every bar.',
};
