import { mapLink } from './mapLink';

/** In a new tab, so that the app stays open. */
export async function openInMapApp(address) {
  window.open(mapLink(address, { isAndroid: /Android/.test(navigator.userAgent) }), '_blank', 'noopener');
}
