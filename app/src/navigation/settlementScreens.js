export const settlementScreens = [];
