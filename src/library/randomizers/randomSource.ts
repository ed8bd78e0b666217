import { getKeyedRandom } from '../../music/random';

/** A sequence of random choices that depends only on the integer `keys`. */
export class RandomSource {
  private drawCount = 0;

  constructor(private readonly keys: number[]) {}

  drawBoolean(probability: number): boolean {
    return this.drawNumber() < probability;
  }

  /** Returns undefined for an empty array. */
  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[Math.floor(this.drawNumber() * items.length)];
  }

  private drawNumber(): number {
    return getKeyedRandom(...this.keys, this.drawCount++);
  }
}
