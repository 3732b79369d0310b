import { useState } from 'react';
import { platform } from '../services/platform';

/** The id for the record that a form will create, so that saving twice creates one. */
export const useNewId = () => useState(platform.newId)[0];
