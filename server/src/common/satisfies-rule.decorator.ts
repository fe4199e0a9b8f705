import { ValidateBy } from 'class-validator';

/** Validates a string field with the predicate `isValid`, and reports `message` on failure. */
export function SatisfiesRule(
  isValid: (text: string) => boolean,
  message: string,
): PropertyDecorator {
  return ValidateBy({
    name: 'satisfiesRule',
    validator: {
      validate: (value: unknown) => typeof value === 'string' && isValid(value),
      defaultMessage: () => message,
    },
  });
}
