export const chatTopics = {};
