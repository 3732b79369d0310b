export const settlementTopics = {};
