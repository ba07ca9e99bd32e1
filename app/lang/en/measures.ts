export const measures = {
  revenue: 'Revenue',
  cost: 'Cost',
  margin: 'Margin',
  margin_percent: 'Margin %',
};
