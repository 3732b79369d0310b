export const settlementRoutes = [];
