export const filters = {
  group: { title: 'Group', all: 'All groups', clear: 'Clear the group filter' },
  brand: { title: 'Brand', all: 'All brands', clear: 'Clear the brand filter' },
  clearAll: 'Clear filters',
};
