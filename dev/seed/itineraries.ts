import type { SAMPLE_PLACES } from '../sampleData/samplePlaces';
import type { SampleDriverName } from './sampleDrivers';

type PlaceName = keyof typeof SAMPLE_PLACES;

export interface Journey {
  daysAgo: number;
  /** `time` is a local time in the format `HH:mm`. */
  time: string;
  from: PlaceName;
  to: PlaceName;
  /**
   * `routeIndex` is an index into the result of `getRoutes`, which is sorted by `durationS`. The
   * default is 0.
   */
  routeIndex?: number;
  label?: string;
  outcome?: 'excluded' | 'failed';
}

/**
 * Each list in `ITINERARIES` is sorted by descending `daysAgo`. Recent `commuter` entries have a
 * nonzero `routeIndex` more often, which lowers the average score.
 */
// prettier-ignore
export const ITINERARIES: Record<SampleDriverName, Journey[]> = {
  commuter: [
    { daysAgo: 41, time: '08:12', from: 'home', to: 'office' },
    { daysAgo: 41, time: '17:38', from: 'office', to: 'home' },
    { daysAgo: 38, time: '18:05', from: 'home', to: 'college', label: 'Evening class' },
    { daysAgo: 35, time: '08:20', from: 'home', to: 'office' },
    { daysAgo: 33, time: '10:41', from: 'home', to: 'park' },
    { daysAgo: 31, time: '17:52', from: 'office', to: 'market' },
    { daysAgo: 28, time: '08:09', from: 'home', to: 'office' },
    { daysAgo: 26, time: '17:31', from: 'office', to: 'home' },
    { daysAgo: 24, time: '18:02', from: 'home', to: 'college', routeIndex: 1 },
    { daysAgo: 22, time: '11:17', from: 'market', to: 'home' },
    { daysAgo: 20, time: '08:15', from: 'home', to: 'office', routeIndex: 1 },
    { daysAgo: 18, time: '19:26', from: 'gym', to: 'home', routeIndex: 1 },
    { daysAgo: 16, time: '10:04', from: 'home', to: 'park', routeIndex: 1 },
    { daysAgo: 14, time: '08:24', from: 'home', to: 'office', routeIndex: 2 },
    { daysAgo: 12, time: '20:48', from: 'college', to: 'home' },
    { daysAgo: 10, time: '17:44', from: 'office', to: 'gym' },
    { daysAgo: 9, time: '08:11', from: 'home', to: 'office', routeIndex: 1 },
    { daysAgo: 7, time: '12:36', from: 'park', to: 'home', routeIndex: 1 },
    { daysAgo: 5, time: '09:30', from: 'home', to: 'townWithoutData', label: 'Day in the foothills' },
    { daysAgo: 4, time: '18:19', from: 'home', to: 'gym', outcome: 'failed' },
    { daysAgo: 3, time: '19:07', from: 'office', to: 'college', label: 'Ride with Sam', outcome: 'excluded' },
    { daysAgo: 2, time: '10:52', from: 'home', to: 'market', label: 'Groceries', routeIndex: 1 },
    { daysAgo: 2, time: '15:10', from: 'home', to: 'park', label: 'Soccer practice' },
    { daysAgo: 1, time: '08:14', from: 'home', to: 'office', label: 'Morning commute' },
    { daysAgo: 1, time: '17:35', from: 'office', to: 'home', label: 'Drive home', routeIndex: 1 },
  ],
  newcomer: [
    { daysAgo: 3, time: '10:20', from: 'home', to: 'market' },
    { daysAgo: 2, time: '08:31', from: 'home', to: 'office', routeIndex: 2 },
    { daysAgo: 1, time: '16:05', from: 'park', to: 'home' },
  ],
};
