export const planningScreens = [];
