export const exportFiles = {};
