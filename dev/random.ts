import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

export interface Dice {
  /** Both ends are included. */
  between(least: number, most: number): number;
  pick<Item>(items: readonly Item[]): Item;
  oneIn(count: number): boolean;
}

/** The same throws for the same seed. */
export function diceFrom(seed: number): Dice {
  const generator = mersenne(seed);
  const between = (least: number, most: number): number => uniformInt(generator, least, most);
  return {
    between,
    pick: <Item>(items: readonly Item[]) =>
      items[between(0, Math.max(items.length - 1, 0))] as Item,
    oneIn: (count) => between(1, count) === 1,
  };
}
