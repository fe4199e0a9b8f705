import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricRow, MetricTile } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import type { CrashCounts } from '@scoring';

const SEVERITY_COLORS = [
  ['fatal', 'high'],
  ['serious', 'moderate'],
  ['slight', 'default'],
] as const;

export function CrashCountTiles({
  counts,
}: {
  counts: CrashCounts;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <MetricRow>
      {SEVERITY_COLORS.map(([severity, color]) => (
        <MetricTile
          key={severity}
          value={formatNumber(counts[severity])}
          label={t(`scoreDetails.crashes.${severity}`)}
          color={counts[severity] > 0 ? color : 'secondary'}
        />
      ))}
    </MetricRow>
  );
}
