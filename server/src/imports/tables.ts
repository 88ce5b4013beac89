export const importTables = {};
