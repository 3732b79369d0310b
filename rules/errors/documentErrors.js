export const documentErrors = {};
