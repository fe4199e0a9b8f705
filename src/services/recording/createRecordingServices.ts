import type { Database } from '@/services/database/Database';

import { PermissionService } from './PermissionService';
import { Recorder, type RecorderDependencies } from './Recorder';
import { RecorderRepository } from './RecorderRepository';

export interface RecordingServices {
  permissions: PermissionService;
  recorder: Recorder;
}

export type RecordingDependencies = Omit<RecorderDependencies, 'repository'> & {
  database: Database;
};

export function createRecordingServices(
  dependencies: RecordingDependencies,
): RecordingServices {
  const repository = new RecorderRepository(dependencies.database);
  return {
    permissions: new PermissionService(
      dependencies.systemPermissions,
      dependencies.changes,
    ),
    recorder: new Recorder({ ...dependencies, repository }),
  };
}
