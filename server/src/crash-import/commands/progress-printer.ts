import type { ProgressListener } from '../reading/input-file';

const PRINT_INTERVAL_MS = 1_000;

/** Prints to stderr each new step (the text before a colon), and its progress once a second. */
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
