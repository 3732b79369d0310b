// What the app and the phones' systems read from the server before anyone has signed in.

export const showAppSettings = ({ services: { settings } }) => ({ sentry_dsn: settings.sentryDsn ?? null });

export function showAppleAssociation({ services: { settings } }) {
  return { webcredentials: { apps: settings.appleAppId ? [settings.appleAppId] : [] } };
}

export function showAndroidAssociation({ services: { settings } }) {
  if (!settings.androidPackage) return [];
  const relation = ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'];
  const target = {
    namespace: 'android_app',
    package_name: settings.androidPackage,
    sha256_cert_fingerprints: settings.androidCertificates,
  };
  return [{ relation, target }];
}
