export const settlementErrors = {};
