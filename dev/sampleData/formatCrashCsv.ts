import type { SampleCrash } from './createCrashes';

const DATASF_SEVERITIES = {
  fatal: 'Fatal',
  serious: 'Injury (Severe)',
  slight: 'Injury (Complaint of Pain)',
};
const STATS19_SEVERITIES = { fatal: 1, serious: 2, slight: 3 };

function formatCsv(
  header: string,
  crashes: SampleCrash[],
  formatFields: (crash: SampleCrash, date: string[]) => string,
): string {
  const rows = crashes.map((crash, index) => {
    const yearMonthDay = crash.date.toISOString().slice(0, 10).split('-');
    return `${index + 1},${crash.lat.toFixed(6)},${crash.lon.toFixed(6)},${formatFields(crash, yearMonthDay)}`;
  });
  return [header, ...rows, ''].join('\n');
}

export function formatDataSfCsv(crashes: SampleCrash[]): string {
  return formatCsv(
    'case_id_pkey,tb_latitude,tb_longitude,collision_datetime,collision_severity',
    crashes,
    ({ severity }, [year, month, day]) =>
      `${month}/${day}/${year} 12:00:00 PM,${DATASF_SEVERITIES[severity]}`,
  );
}

export function formatStats19Csv(crashes: SampleCrash[]): string {
  return formatCsv(
    'collision_index,latitude,longitude,date,collision_severity',
    crashes,
    ({ severity }, [year, month, day]) =>
      `${day}/${month}/${year},${STATS19_SEVERITIES[severity]}`,
  );
}
