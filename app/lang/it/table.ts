export const table = {
  sortBy: 'Ordina per {{column}}',
  sortedAscending: '{{column}}, ordine crescente',
  sortedDescending: '{{column}}, ordine decrescente',
  deltaOf: '{{column}} vs anno prec.',
};
