export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Returns a test for texts that contain `search`, ignoring case and accents. */
export function createSearchFilter(search: string): (text: string) => boolean {
  const normalizedSearch = removeAccents(search.trim()).toLowerCase();
  return (text) => normalizedSearch === '' || removeAccents(text).toLowerCase().includes(normalizedSearch);
}
