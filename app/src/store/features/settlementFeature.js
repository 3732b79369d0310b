export const settlementFeature = {};
