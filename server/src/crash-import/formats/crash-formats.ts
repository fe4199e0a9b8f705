import type { CrashFormat } from './crash-format';

const STATS19: CrashFormat = {
  sourceName: 'Department for Transport (STATS19)',
  attribution:
    'Contains public sector information licensed under the Open Government Licence v3.0',
  includesMotorways: true,
  columns: {
    id: ['collision_index', 'accident_index'],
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

type CrashFormatName = keyof typeof CRASH_FORMATS;

export const CRASH_FORMAT_NAMES = Object.keys(
  CRASH_FORMATS,
) as CrashFormatName[];
