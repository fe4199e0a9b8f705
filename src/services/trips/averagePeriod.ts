import { subDays } from 'date-fns';

const AVERAGE_PERIOD_DAYS = 30;

/** The start of the period that an average ending at `endTime` covers, in Unix milliseconds. */
export function getAveragePeriodStart(endTime: number): number {
  return subDays(endTime, AVERAGE_PERIOD_DAYS).getTime();
}
