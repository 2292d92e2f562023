import seedrandom from 'seedrandom';
import { v4 } from 'uuid';

/** Seeded chance: one seed always gives the same throws. */
export class Dice {
  readonly next: () => number;

  constructor(seed: string | number) {
    this.next = seedrandom.alea(String(seed));
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  /** Both ends included. */
  between(least: number, most: number): number {
    return least + Math.floor(this.next() * (most - least + 1));
  }

  pick<T>(items: readonly T[], weigh: (item: T) => number = () => 1): T {
    let left = this.next() * items.reduce((total, item) => total + weigh(item), 0);
    for (const item of items) {
      left -= weigh(item);
      if (left <= 0) return item;
    }
    throw new Error('There is nothing to pick from');
  }

  readonly uuid = (): string => v4({ random: Uint8Array.from({ length: 16 }, () => this.between(0, 255)) });
}
