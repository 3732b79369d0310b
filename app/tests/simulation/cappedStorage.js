const TOTAL_BYTES = 6 * 1024 * 1024;
const KEY_BYTES = 2 * 1024 * 1024;

/** A stand-in for `services/storage`, with Android's limits. `isFailing` is asked before each write. */
export function cappedStorage(isFailing = () => false) {
  const texts = new Map();
  const parse = (key) => (texts.has(key) ? JSON.parse(texts.get(key)) : undefined);

  function store(key, value) {
    const text = JSON.stringify(value);
    const others = [...texts].reduce((sum, [name, kept]) => sum + (name === key ? 0 : Buffer.byteLength(kept)), 0);
    const bytes = Buffer.byteLength(text);
    if (isFailing() || bytes > KEY_BYTES || others + bytes > TOTAL_BYTES) throw new Error('database or disk is full');
    texts.set(key, text);
    return value;
  }

  return {
    texts,
    read: async (key) => parse(key),
    write: async (key, value) => void store(key, value),
    update: async (key, change) => store(key, change(parse(key))),
    removeUnder: async (prefix) => [...texts.keys()].forEach((key) => key.startsWith(prefix) && texts.delete(key)),
  };
}
