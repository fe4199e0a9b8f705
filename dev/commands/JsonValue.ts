import { readFileSync } from 'node:fs';

import type { LatLon } from '@scoring';

import { InputError } from './runCommand';

const MAX_PREVIEW_LENGTH = 60;

/** A value of a JSON file, whose accessors throw errors that name the file and the value's path. */
export class JsonValue {
  private constructor(
    readonly value: unknown,
    private readonly filePath: string,
    private readonly valuePath: string,
  ) {}

  static readFile(filePath: string): JsonValue {
    try {
      const text = readFileSync(filePath, 'utf8').replace(/^\uFEFF/, '');
      return new JsonValue(JSON.parse(text), filePath, '$');
    } catch (error) {
      const cause = error instanceof Error ? error.message : String(error);
      throw new InputError(`${filePath} is not a readable JSON file: ${cause}`);
    }
  }

  createError(expectation: string): InputError {
    const preview = JSON.stringify(this.value)?.slice(0, MAX_PREVIEW_LENGTH);
    return new InputError(
      `${this.filePath}: ${this.valuePath} must be ${expectation}, received ${preview ?? 'nothing'}`,
    );
  }

  getProperty(name: string): JsonValue {
    const { value, filePath, valuePath } = this;
    if (typeof value !== 'object' || value === null || Array.isArray(value)) {
      throw this.createError('an object');
    }
    const property = (value as Record<string, unknown>)[name];
    return new JsonValue(property, filePath, `${valuePath}.${name}`);
  }

  getItems(minCount = 0): JsonValue[] {
    const { value, filePath, valuePath } = this;
    if (!Array.isArray(value)) throw this.createError('an array');
    if (value.length < minCount) {
      throw this.createError(`an array of at least ${minCount} items`);
    }
    return value.map(
      (item, index) => new JsonValue(item, filePath, `${valuePath}[${index}]`),
    );
  }

  getString(): string {
    if (typeof this.value === 'string') return this.value;
    throw this.createError('a string');
  }

  getPositiveNumber(): number {
    return this.getNumber('a positive number', (value) => value > 0);
  }

  getCount(): number {
    return this.getNumber(
      'a non-negative integer',
      (value) => Number.isInteger(value) && value >= 0,
    );
  }

  getLatitude(): number {
    return this.getNumber(
      'a latitude from -90 to 90',
      (value) => Math.abs(value) <= 90,
    );
  }

  getLongitude(): number {
    return this.getNumber(
      'a longitude from -180 to 180',
      (value) => Math.abs(value) <= 180,
    );
  }

  /** A GeoJSON position: `[lon, lat]`, with any altitude ignored. */
  getPosition(): LatLon {
    const [lon, lat] = this.getItems(2);
    return { lon: lon.getLongitude(), lat: lat.getLatitude() };
  }

  private getNumber(
    expectation: string,
    isValid: (value: number) => boolean,
  ): number {
    const { value } = this;
    if (typeof value === 'number' && Number.isFinite(value) && isValid(value)) {
      return value;
    }
    throw this.createError(expectation);
  }
}
