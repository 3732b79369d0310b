import { newPasskeySchema, passkeySignInSchema } from '#rules/schemas/passkeySchemas';
import { showAndroidAssociation, showAppleAssociation, showAppSettings } from '../controllers/appSetupController.js';
import {
  addPasskey,
  beginAddingPasskey,
  beginPasskeySignIn,
  removePasskey,
  showPasskeys,
  signInWithPasskey,
} from '../controllers/passkeyController.js';

export const passkeyRoutes = [
  {
    route: 'POST /auth/passkey/options',
    summary: 'Get a challenge to sign in with a passkey',
    access: 'public',
    run: beginPasskeySignIn,
  },
  {
    route: 'POST /auth/passkey/verify',
    summary: 'Sign in with a passkey',
    access: 'public',
    body: passkeySignInSchema,
    run: signInWithPasskey,
  },
  { route: 'GET /passkeys', summary: 'List your passkeys', access: 'user', run: showPasskeys },
  {
    route: 'POST /passkeys/options',
    summary: 'Get a challenge to add a passkey',
    access: 'user',
    run: beginAddingPasskey,
  },
  {
    route: 'POST /passkeys',
    summary: 'Add a passkey',
    access: 'user',
    body: newPasskeySchema,
    status: 201,
    run: addPasskey,
  },
  { route: 'DELETE /passkeys/:id', summary: 'Remove a passkey', access: 'user', run: removePasskey },
  {
    route: 'GET /.well-known/apple-app-site-association',
    summary: 'The iOS app that may use passkeys of this domain',
    access: 'public',
    run: showAppleAssociation,
  },
  {
    route: 'GET /.well-known/assetlinks.json',
    summary: 'The Android app that may use passkeys of this domain',
    access: 'public',
    run: showAndroidAssociation,
  },
  {
    route: 'GET /app-settings',
    summary: 'Where the app sends crash reports, if anywhere',
    access: 'public',
    run: showAppSettings,
  },
];
