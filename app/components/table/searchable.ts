/** A shorter table is read at a glance, and shows no search field. */
export const MIN_SEARCHABLE_ROW_COUNT = 10;
