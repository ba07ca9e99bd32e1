export const levels = {
  title: 'Redditività per livelli',
  firstLevel: 'Primo livello',
  secondLevel: 'Secondo livello',
  noSecondLevel: 'Un solo livello',
  names: {
    department: 'Reparto',
    group: 'Gruppo',
    pos: 'Punto vendita',
  },
  by: {
    department: 'Per reparto',
    group: 'Per gruppo',
    pos: 'Per punto vendita',
  },
  unassigned: 'Non assegnato',
  moversTitle: 'Cosa ha inciso sul margine',
  otherMovers: 'Altri {{rowCount}}…',
  todayIncomplete: 'Oggi è incompleto: il confronto è con un giorno intero.',
  dateIncomplete: 'I dati di {{date}} sono incompleti.',
  footnote: 'Sotto ogni valore c’è l’anno precedente. Importi al netto di IVA.',
};
