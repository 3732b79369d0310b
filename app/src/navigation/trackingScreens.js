export const trackingScreens = [];
