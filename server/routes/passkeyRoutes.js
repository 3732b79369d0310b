export const passkeyRoutes = [];
