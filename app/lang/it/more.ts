export const more = {
  companySummary: '{{shops}} · licenza fino al {{date}}',
  companySummaryInactive: '{{shops}} · licenza non attiva',
  captions: {
    profitability: 'Giorno, settimana, mese e anno',
    forecast: 'Come chiuderà questo mese',
    shops: 'Classifica dei negozi sull’anno precedente',
    flyers: 'Ricavi e margine di ogni promozione',
    stock: 'Valore, giacenza media e rotazione',
    inventory: 'Giacenza contata e contabile',
    guarantees: 'Per operatore di vendita',
    admin: 'Utenti, negozi e flusso dati',
    settings: 'Lingua, formato CSV, aspetto',
  },
  savedFiles_zero: 'Nessun file salvato',
  savedFiles_one: '{{count}} file salvato',
  savedFiles_other: '{{count}} file salvati',
};
