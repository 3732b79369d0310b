const KEEP_ADDRESS_MS = 60_000;

/** A browser saves the file. */
export async function shareBytes({ bytes, filename, mime }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mime }));
  Object.assign(document.createElement('a'), { href, download: filename }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}
