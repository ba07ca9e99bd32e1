export const filters = {
  group: { title: 'Gruppo', all: 'Tutti i gruppi', clear: 'Rimuovi il filtro sul gruppo' },
  brand: { title: 'Marca', all: 'Tutte le marche', clear: 'Rimuovi il filtro sulla marca' },
  clearAll: 'Rimuovi i filtri',
};
