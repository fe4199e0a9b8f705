const INITIAL_CAPACITY = 1024;

/** `NumberList` is a growable `Float64Array`, whose values are stored outside the JavaScript heap. */
export class NumberList {
  private values = new Float64Array(INITIAL_CAPACITY);
  private length = 0;

  add(value: number): void {
    if (this.length === this.values.length) {
      const values = new Float64Array(this.length * 2);
      values.set(this.values);
      this.values = values;
    }
    this.values[this.length++] = value;
  }

  getValues(): Float64Array {
    return this.values.subarray(0, this.length);
  }

  getSortedDistinctValues(): Float64Array {
    return this.getValues()
      .sort()
      .filter((value, index, values) => value !== values[index - 1]);
  }
}

/** Returns the index of `value` by binary search, or -1 when it is absent. */
export function findSortedIndex(
  sortedValues: Float64Array,
  value: number,
): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sortedValues[middle] < value) low = middle + 1;
    else high = middle;
  }
  return sortedValues[low] === value ? low : -1;
}
