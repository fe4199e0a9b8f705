import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { comparePerVehicle } from '@/hooks/scoreDetails/comparePerVehicle';
import { useRegionSources } from '@/hooks/scoreDetails/useRegionSources';
import { formatRoadName } from '@/i18n/describeHotspot';
import type { RouteOption } from '@/services/planning/RoutingService';

import { ComparisonBar } from './ComparisonBar';
import { Note } from './Note';

interface Props {
  route: RouteOption;
  routes: RouteOption[];
  regionCodes: string[];
}

/** Compares the risk per vehicle of `route` with that of another of `routes`. */
export function TrafficComparison({
  route,
  routes,
  regionCodes,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const sources = useRegionSources(regionCodes);
  const comparison = comparePerVehicle(route, routes);
  if (!comparison) return null;

  const { baseline, isBaselineFastest, ratio, result, countedShare, basis } =
    comparison;
  const road = formatRoadName(baseline.viaRoad ?? '');
  const alternativeKind = road ? 'via' : 'other';
  const baselineKind = isBaselineFastest ? 'fastest' : alternativeKind;
  const ratioPercent = Math.round(100 * ratio);
  const usesOmittedMotorway =
    (route.hasFreeway || baseline.hasFreeway) &&
    sources?.some(({ source }) => source.omitsMotorways);

  return (
    <Section title={t('scoreDetails.traffic.title')}>
      <Card>
        <Text variant='bodyStrong'>
          {t(`scoreDetails.traffic.${result}`, {
            percent: Math.abs(ratioPercent - 100),
            factor: formatNumber(ratio, 1),
            baseline: t(`scoreDetails.traffic.baseline.${baselineKind}`, {
              road,
            }),
          })}
        </Text>
        <ComparisonBar
          label={t('scoreDetails.traffic.labels.selected')}
          value={`${ratioPercent}%`}
          fraction={Math.min(1, ratio)}
          tone='primary'
        />
        <ComparisonBar
          label={t(`scoreDetails.traffic.labels.${baselineKind}`, { road })}
          value='100%'
          fraction={Math.min(1, 1 / ratio)}
          tone='neutral'
        />
        <Text variant='caption' color='secondary'>
          {t('scoreDetails.traffic.explanation')}
        </Text>
        <Note
          text={t(`scoreDetails.traffic.basis.${basis}`, {
            percent: Math.round(100 * countedShare),
          })}
        />
        {usesOmittedMotorway ? (
          <Note text={t('scoreDetails.traffic.omittedMotorways')} />
        ) : null}
      </Card>
    </Section>
  );
}
