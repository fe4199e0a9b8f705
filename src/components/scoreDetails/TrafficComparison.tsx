import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import {
  comparePerVehicle,
  getFlowBasis,
  type PerVehicleComparison,
} from '@/hooks/scoreDetails/comparePerVehicle';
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
  const sources = useRegionSources(regionCodes);
  if (!route.risk) return null;

  const comparison = comparePerVehicle(route, routes);
  const comparedRoutes = comparison ? [route, comparison.baseline] : [route];
  const basis = getFlowBasis(comparedRoutes);
  const usesOmittedMotorway =
    comparedRoutes.some(({ hasFreeway }) => hasFreeway) &&
    sources?.some(({ source }) => source.omitsMotorways);

  return (
    <Section title={t('scoreDetails.traffic.title')}>
      <Card>
        {comparison ? (
          <RatioChart {...comparison} />
        ) : (
          <Text variant='bodyStrong'>{t('scoreDetails.traffic.single')}</Text>
        )}
        <Text variant='caption' color='secondary'>
          {t('scoreDetails.traffic.explanation')}
        </Text>
        <Note
          text={t(`scoreDetails.traffic.basis.${basis.kind}`, {
            percent: Math.round(100 * basis.countedShare),
          })}
        />
        {usesOmittedMotorway ? (
          <Note text={t('scoreDetails.traffic.omittedMotorways')} />
        ) : null}
      </Card>
    </Section>
  );
}

function RatioChart({
  baseline,
  isBaselineFastest,
  ratio,
  result,
}: PerVehicleComparison): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const road = formatRoadName(baseline.viaRoad ?? '');
  const alternativeKind = road ? 'via' : 'other';
  const baselineKind = isBaselineFastest ? 'fastest' : alternativeKind;
  const ratioPercent = Math.round(100 * ratio);
  return (
    <>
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
    </>
  );
}
