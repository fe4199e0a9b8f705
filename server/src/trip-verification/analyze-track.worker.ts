import { workerData } from 'piscina';
import type { AppConfig } from '../config/app-config';
import { DatabaseService } from '../database/database.service';
import { HotspotsRepository } from '../hotspots/hotspots.repository';
import { HotspotsService } from '../hotspots/hotspots.service';
import { analyzeTrack, type TrackAnalysis } from './analyze-track';
import {
  type TripKey,
  TripVerificationsRepository,
} from './trip-verifications.repository';

// The worker thread has its own connection and `HotspotsService` cache, so that the main thread
// serializes neither tracks nor coverage polygons.
const database = new DatabaseService(workerData as AppConfig);
const verifications = new TripVerificationsRepository(database);
const hotspots = new HotspotsService(new HotspotsRepository(database));

export default function runTask(trip: TripKey): Promise<TrackAnalysis | null> {
  return analyzeTrack(trip, verifications, hotspots);
}
