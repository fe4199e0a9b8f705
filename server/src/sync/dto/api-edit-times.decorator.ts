import { ApiProperty } from '@nestjs/swagger';

/** Declares an `EditTimes` property with one optional timestamp for each key of `defaults`. */
export function ApiEditTimes(
  defaults: object,
  { isRequired }: { isRequired: boolean },
): PropertyDecorator {
  return ApiProperty({
    type: 'object',
    selfRequired: isRequired,
    properties: Object.fromEntries(
      Object.keys(defaults).map((field) => [
        field,
        { type: 'string', format: 'date-time' },
      ]),
    ),
    description:
      'When the user last edited each field. The latest edit of a field wins, clamped to server time.',
  });
}
