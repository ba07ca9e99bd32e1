export const profitability = {
  tableTitle: 'Redditività per periodo',
  chartSummary:
    '{{measure}} per {{dates}}: {{current}}, contro {{previous}} dell’anno precedente. La tabella sotto elenca ogni barra.',
};
