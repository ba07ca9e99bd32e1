export const guarantees = {
  measures: {
    value: 'Value',
    count: 'Sold',
    average_value: 'Average',
  },
  rankings: {
    value: 'Top by value',
    count: 'Top by number sold',
    average_value: 'Top by average',
  },
  cancellations: 'Cancelled',
  operator: 'Operator',
  operatorCode: 'Operator code',
  rank: 'Rank',
  rankAndShop: 'No. {{rank}} by value · {{shop}}',
  noGuarantees: 'No guarantees were sold in this period or in the same period last year.',
  footnote: 'A cancellation reduces both the number sold and the value. Amounts exclude VAT.',
};
