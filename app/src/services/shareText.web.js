import { setStringAsync } from 'expo-clipboard';

/** Desktop browsers have no share sheet, so the text goes to the clipboard. */
export async function shareText(message) {
  if (!(await setStringAsync(message))) throw new Error('This browser would not copy the text.');
  return { wasCopied: true };
}
