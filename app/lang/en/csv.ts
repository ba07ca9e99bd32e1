export const csv = {
  export: 'Export',
  chooseTable: 'Export as CSV',
  previous: '{{column}} last year',
  deltaPercent: '{{column}} change %',
  deltaPoints: '{{column}} change in points',
  date: 'Date',
  comparisonDate: 'Comparison date',
  groupCode: 'Group code',
  saveFailed: 'The file could not be saved. Free up some space and try again.',
  shareFailed: 'The file is saved in Exports, but could not be shared.',
};
