/** `InputError` reports an invalid argument or input file; `runCommand` prints it without a stack trace. */
export class InputError extends Error {}

function isInputError(error: unknown): error is Error {
  const isArgumentError =
    error instanceof TypeError &&
    'code' in error &&
    String(error.code).startsWith('ERR_PARSE_ARGS');
  return error instanceof InputError || isArgumentError;
}

/** Runs `main`, and exits with status 1 when it throws. */
export async function runCommand(
  main: () => void | Promise<void>,
): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(isInputError(error) ? `Error: ${error.message}` : error);
    process.exitCode = 1;
  }
}
