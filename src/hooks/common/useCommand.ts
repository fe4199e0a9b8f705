import { useCallback, useState } from 'react';

interface Command {
  /**
   * `runCommand` resolves or rejects as `command` does, and has a stable identity across renders.
   */
  runCommand: <Result>(command: () => Promise<Result>) => Promise<Result>;
  isRunning: boolean;
  /** `error` is the latest rejection reason, and is reset to null when a command starts. */
  error: unknown;
}

export function useCommand(): Command {
  const [runningCount, setRunningCount] = useState(0);
  const [error, setError] = useState<unknown>(null);

  const runCommand = useCallback(
    async <Result>(command: () => Promise<Result>) => {
      setRunningCount((count) => count + 1);
      setError(null);
      try {
        return await command();
      } catch (commandError) {
        setError(commandError);
        throw commandError;
      } finally {
        setRunningCount((count) => count - 1);
      }
    },
    [],
  );

  return { runCommand, isRunning: runningCount > 0, error };
}
