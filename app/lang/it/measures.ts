export const measures = {
  revenue: 'Ricavi',
  cost: 'Costo',
  margin: 'Margine',
  margin_percent: 'Margine %',
};
