export const CHECK_NAMES = [
  'shrink',
  'uneven-years',
  'rounded-coordinates',
  'reused-ids',
] as const;

export type CheckName = (typeof CHECK_NAMES)[number];

/**
 * `FailedCheck` describes why valid input would produce misleading data. `--allow <name>` overrides
 * it.
 */
export interface FailedCheck {
  name: CheckName;
  cause: string;
}

/** Throws for the `failedChecks` that are not in `allowedNames`. Returns a report note for each of the others. */
export function enforceChecks(
  failedChecks: FailedCheck[],
  allowedNames: CheckName[] = [],
): string[] {
  const messages = failedChecks
    .filter(({ name }) => !allowedNames.includes(name))
    .map(
      ({ name, cause }) => `${cause}. To import anyway, pass --allow ${name}`,
    );
  if (messages.length > 0) throw new Error(messages.join('\n'));
  return failedChecks.map(({ name, cause }) => `--allow ${name}: ${cause}`);
}
