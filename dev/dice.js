import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Random choices that are the same every time for one seed. */
export function createDice(seed) {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const between = (min, max) => uniformInt(generator, min, max);
  return {
    between,
    chance: (share) => between(0, 9999) < share * 10_000,
    pick: (list) => list[between(0, list.length - 1)],
  };
}
