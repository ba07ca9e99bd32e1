export const csv = {
  export: 'Esporta',
  chooseTable: 'Esporta in CSV',
  previous: '{{column}} anno precedente',
  deltaPercent: '{{column}} variazione %',
  deltaPoints: '{{column}} variazione in punti',
  date: 'Data',
  comparisonDate: 'Data di confronto',
  groupCode: 'Codice gruppo',
  saveFailed: 'Impossibile salvare il file. Libera spazio e riprova.',
  shareFailed: 'Il file è salvato in Esportazioni, ma non è stato possibile condividerlo.',
};
