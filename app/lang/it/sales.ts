export const sales = {
  total: 'Totale vendite',
  docTypes: {
    receipt: 'Scontrini',
    invoice: 'Fatture',
    delivery_note: 'DDT',
  },
  countAndShare: '{{value}} · {{share}} del totale',
  sameHourDelta: '{{delta}} alle {{time}}',
  splitTitle: 'Vendite per documento',
  splitSummary: 'Vendite per documento. {{parts}}.',
  docType: 'Documento',
  documentCount: 'Numero',
  value: 'Valore',
  share: 'Quota %',
  previousShare: 'Quota % anno precedente',
  bucketTitles: {
    hour: 'Vendite per ora',
    day: 'Vendite per giorno',
    month: 'Vendite per mese',
  },
  chartTitles: {
    hour: 'Per ora',
    day: 'Per giorno',
    month: 'Per mese',
  },
  chartSummary: '{{title}}, {{dates}}: {{total}} in totale. La tabella sotto elenca tutte le barre.',
  footnote: 'Una fattura con scontrino fiscale conta come scontrino. Importi al netto di IVA.',
};
