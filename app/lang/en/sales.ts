export const sales = {
  total: 'Total sales',
  docTypes: {
    receipt: 'Receipts',
    invoice: 'Invoices',
    delivery_note: 'Delivery notes',
  },
  countAndShare: '{{value}} · {{share}} of sales',
  sameHourDelta: '{{delta}} by {{time}}',
  splitTitle: 'Sales by document',
  splitSummary: 'Sales by document. {{parts}}.',
  docType: 'Document',
  documentCount: 'Count',
  value: 'Value',
  share: 'Share %',
  previousShare: 'Share % last year',
  bucketTitles: {
    hour: 'Sales by hour',
    day: 'Sales by day',
    month: 'Sales by month',
  },
  chartTitles: {
    hour: 'By hour',
    day: 'By day',
    month: 'By month',
  },
  chartSummary: '{{title}} for {{dates}}: {{total}} in total. The table below lists every bar.',
  footnote: 'An invoice with a fiscal receipt counts as a receipt. Amounts exclude VAT.',
};
