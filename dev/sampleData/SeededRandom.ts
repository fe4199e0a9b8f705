/** `SeededRandom` is a seeded pseudorandom number generator (mulberry32). */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a uniformly distributed number from `min`, inclusive, to `max`, exclusive. */
  getNumber(min = 0, max = 1): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  /** Returns a uniformly distributed integer from `min` to `max`, both inclusive. */
  getInteger(min: number, max: number): number {
    return Math.floor(this.getNumber(min, max + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getNumber() < probability;
  }

  /** Returns a normally distributed value with mean 0 and `standardDeviation`. */
  getGaussian(standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.getNumber()));
    return (
      standardDeviation * radius * Math.cos(this.getNumber(0, 2 * Math.PI))
    );
  }

  getItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)];
  }
}
