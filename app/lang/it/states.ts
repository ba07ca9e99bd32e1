export const states = {
  emptyTitle: 'Nessun dato per questa selezione',
  noSales: 'Nessuna vendita in questo periodo né nello stesso periodo dell’anno precedente.',
  offlineTitle: 'Offline – nessun dato salvato',
  offline: 'Questi dati non sono ancora stati aperti su questo telefono. Verranno caricati appena torni online.',
  offlineSaved: 'Offline · salvato {{time}}',
  outdatedSaved: 'Non aggiornato · salvato {{time}}',
  refusedTitle: 'Non puoi vedere questi dati',
  refused: 'Scegli un altro negozio o chiedi l’accesso al tuo amministratore.',
  licence: 'I tuoi dati restano salvati e tornano appena la licenza viene rinnovata.',
};
