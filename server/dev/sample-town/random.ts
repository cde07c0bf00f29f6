import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  getNumber(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: Item[]): Item;
  shuffleItems<Item>(items: Item[]): Item[];
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return {
    getNumber: (min, max) => min + (max - min) * uniformFloat64(generator),
    getBoolean: probability => uniformFloat64(generator) < probability,
    pickItem: items =>
      items[Math.floor(items.length * uniformFloat64(generator))]!,
    shuffleItems: items =>
      items
        .map(item => ({ item, sortKey: uniformFloat64(generator) }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({ item }) => item),
  };
}
