export interface Credentials {
  email: string;
  password: string;
}

export const SAMPLE_PASSWORD = 'sample-driver-password';

/** `seedDrivers` creates these accounts in the development database only. */
export const SAMPLE_DRIVERS = {
  /** `commuter` has 25 trips over six weeks. */
  commuter: { email: 'commuter@example.com', password: SAMPLE_PASSWORD },
  /** `newcomer` has 3 scored trips, fewer than `MIN_SCORED_TRIP_COUNT`. */
  newcomer: { email: 'newcomer@example.com', password: SAMPLE_PASSWORD },
} satisfies Record<string, Credentials>;

export type SampleDriverName = keyof typeof SAMPLE_DRIVERS;
