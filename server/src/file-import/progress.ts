const PRINT_INTERVAL_MS = 1_000;

export type ProgressListener = (message: string) => void;

/**
 * Returns a listener that writes to stderr. Consecutive messages with the same prefix before `:`
 * are throttled to one per `PRINT_INTERVAL_MS`.
 */
export function createProgressPrinter(): ProgressListener {
  let printedStep = '';
  let printedAtMs = 0;
  return (message) => {
    const [step] = message.split(':');
    if (step === printedStep && Date.now() - printedAtMs < PRINT_INTERVAL_MS)
      return;
    printedStep = step;
    printedAtMs = Date.now();
    process.stderr.write(`${message}\n`);
  };
}
