export const cashDesks = {};
