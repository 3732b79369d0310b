export const driverPayScreens = [];
