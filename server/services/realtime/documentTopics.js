export const documentTopics = {};
