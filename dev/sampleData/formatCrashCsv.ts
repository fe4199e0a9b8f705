import type { SampleCrash } from './createCrashes';

/**
 * `CrashFiles` holds the CSV text of each file of one import. A key other than `crashes` is the
 * name of its `import-crashes` option.
 */
type CrashFiles = { crashes: string } & Record<string, string>;

const DATASF_SEVERITIES = {
  fatal: 'Fatal',
  serious: 'Injury (Severe)',
  slight: 'Injury (Complaint of Pain)',
};
const DATASF_PARTIES: Record<string, string | undefined> = {
  pedestrian: 'Vehicle-Pedestrian',
  cyclist: 'Vehicle-Bicycle',
};
const STATS19_SEVERITIES = { fatal: 1, serious: 2, slight: 3 };
const STATS19_CASUALTY_TYPES: Record<string, number | undefined> = {
  pedestrian: 0,
  cyclist: 1,
};

function formatCsv(
  crashes: SampleCrash[],
  createRow: (
    crash: SampleCrash,
    id: number,
  ) => Record<string, string | number>,
): string {
  const rows = crashes.map((crash, index) => createRow(crash, index + 1));
  return [Object.keys(rows[0]), ...rows.map(Object.values)]
    .map((cells) => `${cells.join(',')}\n`)
    .join('');
}

export function formatDataSfFiles(crashes: SampleCrash[]): CrashFiles {
  return {
    crashes: formatCsv(crashes, ({ lat, lon, date, severity, kind }, id) => ({
      case_id_pkey: id,
      tb_latitude: lat.toFixed(6),
      tb_longitude: lon.toFixed(6),
      collision_datetime: date.toISOString(),
      collision_severity: DATASF_SEVERITIES[severity],
      dph_col_grp_description:
        DATASF_PARTIES[kind ?? ''] ?? 'Vehicle(s) Only Involved',
      party1_move_pre_acc:
        kind === 'turnAcrossTraffic'
          ? 'Making Left Turn'
          : 'Proceeding Straight',
      type_of_collision: kind === 'rearEnd' ? 'Rear End' : 'Other',
    })),
  };
}

export function formatStats19Files(crashes: SampleCrash[]): CrashFiles {
  return {
    crashes: formatCsv(crashes, ({ lat, lon, date, severity }, id) => ({
      collision_index: id,
      latitude: lat.toFixed(6),
      longitude: lon.toFixed(6),
      date: date.toISOString(),
      collision_severity: STATS19_SEVERITIES[severity],
    })),
    casualties: formatCsv(crashes, ({ kind }, id) => ({
      collision_index: id,
      // The STATS19 `casualty_type` code 9 denotes a car occupant.
      casualty_type: STATS19_CASUALTY_TYPES[kind ?? ''] ?? 9,
    })),
    vehicles: formatCsv(crashes, ({ kind }, id) => ({
      collision_index: id,
      // The STATS19 `vehicle_manoeuvre` code 9 denotes turning right, and 19 going ahead.
      vehicle_manoeuvre: kind === 'turnAcrossTraffic' ? 9 : 19,
      // The STATS19 `first_point_of_impact` code 2 denotes the back, and 1 the front.
      first_point_of_impact: kind === 'rearEnd' ? 2 : 1,
    })),
  };
}
