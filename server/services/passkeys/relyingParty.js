/** The domain that passkeys are bound to. */
export const relyingPartyId = ({ publicUrl }) => (publicUrl ? new URL(publicUrl).hostname : 'localhost');

const androidOrigin = (fingerprint) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** A browser signs its page's origin, iOS the bare domain, and Android the certificate that the app was signed with. */
export function isOwnOrigin({ publicUrl, androidCertificates }, origin) {
  if (!publicUrl) return /^http:\/\/localhost(:\d+)?$/.test(origin);
  const site = new URL(publicUrl);
  return [site.origin, `https://${site.hostname}`, ...androidCertificates.map(androidOrigin)].includes(origin);
}
