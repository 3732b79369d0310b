export const documentScreens = [];
