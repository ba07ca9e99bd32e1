export const flyers = {};
