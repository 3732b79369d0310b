export const documentFeature = {};
