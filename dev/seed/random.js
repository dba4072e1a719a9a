import { createHash } from 'node:crypto';

/** Returns a generator whose sequence depends only on `seed`, a string or a number. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    return createHash('sha1').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  /** Both ends are included. */
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));

  return {
    drawFraction,
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem: (items) => items[drawInteger(0, items.length - 1)],
  };
}
