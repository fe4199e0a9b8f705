export interface Credentials {
  email: string;
  password: string;
}

export const SAMPLE_PASSWORD = 'sample-driver-password';

/** Accounts that exist in the development database only. */
export const SAMPLE_DRIVERS = {
  /** About 25 trips over six weeks. */
  commuter: { email: 'commuter@example.com', password: SAMPLE_PASSWORD },
  /** Three scored trips: too few for quotes. */
  newcomer: { email: 'newcomer@example.com', password: SAMPLE_PASSWORD },
} satisfies Record<string, Credentials>;

export type SampleDriverName = keyof typeof SAMPLE_DRIVERS;
