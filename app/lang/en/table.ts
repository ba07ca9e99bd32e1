export const table = {
  sortBy: 'Sort by {{column}}',
  sortedAscending: '{{column}}, sorted ascending',
  sortedDescending: '{{column}}, sorted descending',
  deltaOf: '{{column}} vs last year',
};
