import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import {
  MIN_COVERED_SHARE,
  MIN_SCORED_LENGTH_M,
  type UnscoredRoute,
} from '@scoring';

import { useFormatter } from '@/hooks/common/useFormatter';
import { useListRegionCodesAlongQuery } from '@/store/endpoints/hotspots';

import { useRegionSources } from './useRegionSources';

interface Explanation {
  title: string;
  message: string;
}

/** Returns the text for `score.reason`. `polyline` is the route or an outline of it. */
export function useUnscoredExplanation(
  score: UnscoredRoute,
  subject: 'route' | 'trip',
  polyline: string,
): Explanation {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { reason, coveredShare, motorwayShare } = score;
  const isCoveredShareLow =
    reason === 'outsideCoverage' && coveredShare < MIN_COVERED_SHARE;
  // A dataset without `omittedMotorways` reports a motorway route as `outsideCoverage`.
  const { currentData: regionCodes = [] } = useListRegionCodesAlongQuery(
    isCoveredShareLow ? polyline : skipToken,
  );
  const omitsMotorways = useRegionSources(regionCodes)?.some(
    ({ source }) => source.omitsMotorways,
  );

  const values = {
    subject: t(`scoreDetails.unscored.subjects.${subject}`),
    // `Math.floor` and `Math.ceil` keep a share that fails the 80% coverage threshold from being
    // displayed as 80% or 20%.
    coveredPercent: Math.floor(100 * coveredShare),
    motorwayPercent: Math.min(100, Math.ceil(100 * motorwayShare)),
    distance: formatDistance(MIN_SCORED_LENGTH_M),
  };
  const message =
    reason === 'outsideCoverage' && !isCoveredShareLow
      ? t('scoreDetails.unscored.uncoveredEnd')
      : t(`scoreDetails.unscored.${reason}.message`, values);
  return {
    title: t(`scoreDetails.unscored.${reason}.title`),
    message: omitsMotorways
      ? `${message} ${t('scoreDetails.unscored.motorwayNote')}`
      : message,
  };
}
