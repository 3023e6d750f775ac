import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

/** The same seed gives the same sequence. */
export interface Random {
  /** From 0 up to, but not including, 1. */
  fraction(): number;
  /** Both ends included. */
  int(least: number, most: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  /** Favours the start of the list, as fame does. */
  pickFavoured<Item>(items: readonly Item[]): Item;
  /** Up to `count` different results of `draw`. */
  distinct<Item>(count: number, draw: () => Item): Item[];
  uuid(): string;
}

export function seededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Small seeds start with mostly empty state, so their first numbers are alike.
  generator.jump();
  const fraction = (): number => uniformFloat64(generator);
  const int = (least: number, most: number): number =>
    least + Math.floor(fraction() * (most - least + 1));
  const hex = (digits: number): string =>
    int(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, "0");
  return {
    fraction,
    int,
    chance: (probability) => fraction() < probability,
    pick: (items) => items[int(0, items.length - 1)]!,
    pickFavoured: (items) => items[Math.floor(fraction() ** 2 * items.length)]!,
    distinct(count, draw) {
      const drawn = new Set<ReturnType<typeof draw>>();
      for (let tries = count * 20; drawn.size < count && tries > 0; tries--) drawn.add(draw());
      return [...drawn];
    },
    uuid: () => `${hex(8)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(12)}`,
  };
}
