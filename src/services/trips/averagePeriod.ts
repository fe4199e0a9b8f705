import { subDays } from 'date-fns';

export const AVERAGE_PERIOD_DAYS = 30;

/** Returns the time `AVERAGE_PERIOD_DAYS` before `endTime`, in Unix milliseconds. */
export function getAveragePeriodStart(endTime: number): number {
  return subDays(endTime, AVERAGE_PERIOD_DAYS).getTime();
}
