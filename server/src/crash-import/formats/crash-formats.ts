import { type CrashFormat, POSITIVE_COUNT_CODE } from './crash-format';

const STATS19_ID = ['collision_index', 'accident_index'];

/**
 * `STATS19_IN_TRAFFIC` holds the `vehicle_manoeuvre` codes other than reversing (1), parked (2),
 * parking (20) and unknown.
 */
const STATS19_IN_TRAFFIC = Array.from({ length: 17 }, (_, index) =>
  String(index + 3),
);

const STATS19: CrashFormat = {
  sourceName: 'Department for Transport (STATS19)',
  attribution:
    'Contains public sector information licensed under the Open Government Licence v3.0',
  includesMotorways: true,
  columns: {
    id: STATS19_ID,
    latitude: ['latitude'],
    longitude: ['longitude'],
    date: ['date'],
    severity: ['collision_severity', 'accident_severity'],
    roadName: ['first_road_number', '1st_road_number'],
  },
  dateOrder: 'DMY',
  severityCodes: {
    fatal: ['1', 'Fatal'],
    serious: ['2', 'Serious'],
    slight: ['3', 'Slight'],
  },
  casualties: {
    id: STATS19_ID,
    patterns: {
      pedestrian: [{ casualty_type: ['0', 'Pedestrian'] }],
      cyclist: [{ casualty_type: ['1', 'Cyclist'] }],
    },
  },
  vehicles: {
    id: STATS19_ID,
    patterns: {
      cyclist: [{ vehicle_type: ['1', 'Pedal cycle'] }],
      turnAcrossTraffic: [{ vehicle_manoeuvre: ['9', 'Turning right'] }],
      // STATS19 has no collision type, so `rearEnd` is inferred from a `first_point_of_impact` of 2
      // (back).
      rearEnd: ['first_point_of_impact', '1st_point_of_impact'].map(
        (header) => ({
          [header]: ['2'],
          vehicle_manoeuvre: STATS19_IN_TRAFFIC,
        }),
      ),
    },
  },
};

const DATASF: CrashFormat = {
  sourceName: 'DataSF',
  attribution:
    'City and County of San Francisco, Traffic Crashes Resulting in Injury',
  includesMotorways: false,
  columns: {
    id: ['case_id_pkey'],
    latitude: ['tb_latitude'],
    longitude: ['tb_longitude'],
    date: ['collision_datetime', 'collision_date'],
    severity: ['collision_severity'],
    roadName: ['primary_rd'],
  },
  dateOrder: 'MDY',
  severityCodes: {
    fatal: ['Fatal'],
    serious: ['Injury (Severe)'],
    slight: ['Injury (Other Visible)', 'Injury (Complaint of Pain)'],
    unknown: ['Medical'],
  },
  patterns: {
    pedestrian: [
      {
        dph_col_grp_description: [
          'Vehicle-Pedestrian',
          'Vehicle-Bicycle-Pedestrian',
          'Bicycle-Pedestrian',
          'Pedestrian Only or Pedestrian-Parked Car',
        ],
      },
    ],
    cyclist: [
      {
        dph_col_grp_description: [
          'Vehicle-Bicycle',
          'Vehicle-Bicycle-Pedestrian',
          'Bicycle-Pedestrian',
          'Bicycle Only',
          'Bicycle-Parked Car',
          'Bicycle-Unknown/Not Stated',
        ],
      },
    ],
    turnAcrossTraffic: [
      { party1_move_pre_acc: ['Making Left Turn'] },
      { party2_move_pre_acc: ['Making Left Turn'] },
    ],
    rearEnd: [{ type_of_collision: ['Rear End'] }],
  },
};

const CCRS: CrashFormat = {
  sourceName: 'California Highway Patrol (CCRS)',
  attribution: 'California Highway Patrol, California Crash Reporting System',
  includesMotorways: true,
  columns: {
    id: ['Collision Id'],
    latitude: ['Latitude'],
    longitude: ['Longitude'],
    date: ['Crash Date Time'],
    killedCount: ['NumberKilled'],
    injuredCount: ['NumberInjured'],
    roadName: ['PrimaryRoad'],
    isDeleted: ['IsDeleted'],
  },
  dateOrder: 'MDY',
  injuryColumns: { id: ['CollisionId'], severity: ['ExtentOfInjuryCode'] },
  severityCodes: {
    fatal: ['Fatal'],
    serious: ['SuspectSerious', 'SevereInactive'],
    slight: [
      'SuspectMinor',
      'PossibleInjury',
      'OtherVisibleInactive',
      'ComplaintOfPainInactive',
    ],
  },
  patterns: {
    pedestrian: [{ MotorVehicleInvolvedWithDesc: ['PEDESTRIAN'] }],
    cyclist: [{ MotorVehicleInvolvedWithDesc: ['BICYCLE'] }],
    rearEnd: [{ 'Collision Type Description': ['REAR END'] }],
  },
};

const FARS: CrashFormat = {
  sourceName: 'NHTSA (FARS)',
  attribution:
    'National Highway Traffic Safety Administration, Fatality Analysis Reporting System',
  includesMotorways: true,
  columns: {
    id: ['ST_CASE'],
    latitude: ['LATITUDE'],
    longitude: ['LONGITUD', 'LONGITUDE'],
    year: ['YEAR'],
    month: ['MONTH'],
    killedCount: ['FATALS'],
    roadName: ['TWAY_ID'],
  },
  idRepeatsAcrossYears: true,
  missingLatitudes: [77.7777, 88.8888, 99.9999],
  missingLongitudes: [777.7777, 888.8888, 999.9999],
};

const NYC: CrashFormat = {
  sourceName: 'NYPD (NYC Open Data)',
  attribution:
    'New York City Police Department, Motor Vehicle Collisions, NYC Open Data',
  includesMotorways: true,
  columns: {
    id: ['COLLISION_ID'],
    latitude: ['LATITUDE'],
    longitude: ['LONGITUDE'],
    date: ['CRASH DATE'],
    killedCount: ['NUMBER OF PERSONS KILLED'],
    injuredCount: ['NUMBER OF PERSONS INJURED'],
    roadName: ['ON STREET NAME'],
  },
  dateOrder: 'MDY',
  patterns: {
    pedestrian: [
      { 'NUMBER OF PEDESTRIANS INJURED': [POSITIVE_COUNT_CODE] },
      { 'NUMBER OF PEDESTRIANS KILLED': [POSITIVE_COUNT_CODE] },
    ],
    cyclist: [
      { 'NUMBER OF CYCLIST INJURED': [POSITIVE_COUNT_CODE] },
      { 'NUMBER OF CYCLIST KILLED': [POSITIVE_COUNT_CODE] },
    ],
  },
};

const TXDOT: CrashFormat = {
  sourceName: 'TxDOT (CRIS)',
  attribution:
    'Texas Department of Transportation, Crash Records Information System',
  includesMotorways: true,
  columns: {
    id: ['Crash ID'],
    latitude: ['Latitude'],
    longitude: ['Longitude'],
    date: ['Crash Date'],
    year: ['Crash Year'],
    month: ['Crash Month'],
    severity: ['Crash Severity'],
    roadName: ['Street Name'],
  },
  dateOrder: 'MDY',
  severityCodes: {
    fatal: ['K'],
    serious: ['A'],
    slight: ['B', 'C'],
    none: ['N'],
    unknown: ['95', '99'],
  },
  missingValues: ['No Data'],
};

const PENNDOT: CrashFormat = {
  sourceName: 'PennDOT',
  attribution:
    'Pennsylvania Department of Transportation, public crash database',
  includesMotorways: true,
  columns: {
    id: ['CRN'],
    // The `LATITUDE` and `LONGITUDE` columns are not used, because they contain degrees and minutes.
    latitude: ['DEC_LATITUDE', 'DEC_LAT'],
    longitude: ['DEC_LONGITUDE', 'DEC_LONG'],
    year: ['CRASH_YEAR'],
    month: ['CRASH_MONTH'],
    severity: ['MAX_SEVERITY_LEVEL'],
  },
  severityCodes: {
    fatal: ['1'],
    serious: ['2'],
    slight: ['3', '4', '8'],
    none: ['0'],
    unknown: ['9'],
  },
  patterns: {
    pedestrian: [{ PED_COUNT: [POSITIVE_COUNT_CODE] }],
    cyclist: [{ BICYCLE_COUNT: [POSITIVE_COUNT_CODE] }],
  },
};

export const CRASH_FORMATS = {
  stats19: STATS19,
  datasf: DATASF,
  ccrs: CCRS,
  fars: FARS,
  nyc: NYC,
  txdot: TXDOT,
  penndot: PENNDOT,
} as const;
