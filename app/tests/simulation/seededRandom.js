import { createHash } from 'node:crypto';

/**
 * Numbers in [0, 1) from a seed. Each named stream counts its own draws, so the order in which concurrent requests
 * happen to start does not change what befalls them.
 */
export function seededRandom(seed) {
  const draws = new Map();
  function next(stream) {
    draws.set(stream, (draws.get(stream) ?? 0) + 1);
    return (
      createHash('sha256')
        .update(`${seed} ${stream} ${draws.get(stream)}`)
        .digest()
        .readUInt32BE() /
      2 ** 32
    );
  }
  return { next, pick: (stream, options) => options[Math.floor(next(stream) * options.length)] };
}
