export const whatsappTables = {};
