export const states = {
  emptyTitle: 'No data for this selection',
  noSales: 'No sales were recorded in this period or in the same period last year.',
  offlineTitle: 'Offline – no saved data',
  offline: 'These figures have not been opened on this phone yet. They load as soon as you are back online.',
  offlineSaved: 'Offline · saved {{time}}',
  outdatedSaved: 'Not updated · saved {{time}}',
  refusedTitle: 'You can’t view these figures',
  refused: 'Choose another shop, or ask your administrator for access.',
  licence: 'Your figures are kept and return as soon as the licence is renewed.',
};
