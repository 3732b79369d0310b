import { fileURLToPath } from 'node:url';
import express from 'express';

const WEB_BUILD = fileURLToPath(new URL('../../app/dist', import.meta.url));

// Built files carry a hash of their content in their name.
function cacheHashedFiles(response, file) {
  if (/[-.][0-9a-f]{32}\./.test(file)) response.set('Cache-Control', 'public, max-age=31536000, immutable');
}

/** The app's web build. A path with no file extension is one of its screens. */
export const webApp = () =>
  express
    .Router()
    .use(express.static(WEB_BUILD, { setHeaders: cacheHashedFiles, dotfiles: 'allow' }))
    .get(/^[^.]*$/, (_request, response) => response.sendFile('index.html', { root: WEB_BUILD }));
