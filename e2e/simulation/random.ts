import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 6);

export const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

export class Random {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // The first outputs of nearby seeds are correlated.
    this.generator.unsafeJump?.();
  }

  /** Both bounds are inclusive. */
  drawInteger(minimum: number, maximum: number): number {
    return unsafeUniformIntDistribution(minimum, maximum, this.generator);
  }

  drawBoolean(truePercentage = 50): boolean {
    return this.drawInteger(1, 100) <= truePercentage;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)] as Item;
  }
}
