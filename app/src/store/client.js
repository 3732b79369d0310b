import { platform } from '../services/platform';
import { createClient } from './createClient';
import { FEATURES } from './features/features';

export const client = createClient(platform, FEATURES);
