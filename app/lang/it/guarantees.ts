export const guarantees = {
  measures: {
    value: 'Valore',
    count: 'Vendute',
    average_value: 'Media',
  },
  rankings: {
    value: 'Primi per valore',
    count: 'Primi per numero',
    average_value: 'Primi per media',
  },
  cancellations: 'Annullate',
  operator: 'Operatore',
  operatorCode: 'Codice operatore',
  rank: 'Posizione',
  rankAndShop: '{{rank}}° per valore · {{shop}}',
  noGuarantees: 'Nessuna garanzia venduta in questo periodo né nello stesso periodo dell’anno precedente.',
  footnote: 'Un annullamento riduce sia il numero sia il valore. Importi al netto di IVA.',
};
