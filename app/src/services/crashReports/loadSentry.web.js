/** The SDK is a file of its own, outside the first load. */
export const loadSentry = () => import('./sentrySdk');
