export const exportFiles = {
  emptyTitle: 'Nessun file salvato',
  emptyMessage: 'Tocca il pulsante di esportazione in una statistica per salvarne qui la tabella in CSV.',
  openProfitability: 'Apri Redditività',
  saved: 'Salvato {{time}}',
  file: 'File CSV',
  rename: 'Rinomina',
  fileName: 'Nome del file',
  nameRequired: 'Inserisci un nome',
  nameInvalid: 'Usa solo lettere, cifre, spazi, - e _',
  nameTaken: 'Un altro file ha già questo nome',
  deleteTitle: 'Eliminare questo file?',
  deleteMessage: '{{name}} viene rimosso da questo telefono. Le copie già condivise non cambiano.',
};
