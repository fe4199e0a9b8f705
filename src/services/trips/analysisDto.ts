import type { TrackScore } from '@scoring';

import type { ApiSchemas } from '@/services/api/apiTypes';

import type { FeedbackItem, TripAnalysis } from './Trip';

type AnalysisDto = ApiSchemas['TripAnalysisDto'];
type FeedbackDto = ApiSchemas['FeedbackItemDto'];

const EMPTY_FEEDBACK = {
  value: null,
  startM: null,
  endM: null,
  roadName: null,
};

export function convertAnalysisToDto(analysis: TripAnalysis): AnalysisDto {
  const { scoringVersion, routeScore, datasetVersion, saferAlternative } =
    analysis;
  const feedback = analysis.feedback.map((item) => ({
    ...EMPTY_FEEDBACK,
    ...item,
  }));
  const common = {
    scoringVersion,
    motorwayShare: routeScore.motorwayShare,
    datasetVersion,
    passes: routeScore.passes.map((pass) => ({
      ...pass,
      passedAt: new Date(pass.passedAt).toISOString(),
    })),
    feedback,
    saferAlternative,
  };
  if (routeScore.status === 'unscored') {
    return {
      ...common,
      score: null,
      band: null,
      regionCode: null,
      unscoredReason: routeScore.reason,
      measures: null,
    };
  }

  return {
    ...common,
    score: routeScore.score,
    band: routeScore.band,
    regionCode: routeScore.regionCode,
    unscoredReason: null,
    measures: {
      distanceM: routeScore.distanceM,
      coveredShare: routeScore.coveredShare,
      eRef: routeScore.eRef,
      totalWeight: routeScore.totalWeight,
      exposure: routeScore.exposure,
      relativeExposure: routeScore.relativeExposure,
      profile: routeScore.profile,
    },
  };
}

export function convertDtoToAnalysis(
  dto: AnalysisDto,
  distanceM: number,
): TripAnalysis {
  const feedback = dto.feedback.map(convertDtoToFeedback);
  return {
    scoringVersion: dto.scoringVersion ?? 1,
    routeScore: convertDtoToScore(dto, feedback, distanceM),
    datasetVersion: dto.datasetVersion,
    feedback,
    saferAlternative: dto.saferAlternative,
  };
}

function convertDtoToFeedback({
  kind,
  value,
  startM,
  endM,
  roadName,
}: FeedbackDto): FeedbackItem {
  return kind === 'highRiskStretch'
    ? { kind, startM: startM ?? 0, endM: endM ?? 0, roadName }
    : { kind, value: value ?? 0 };
}

/** `stretches`, and the `coveredShare` of an unscored trip, are serialized as feedback items. */
function convertDtoToScore(
  dto: AnalysisDto,
  feedback: FeedbackItem[],
  distanceM: number,
): TrackScore {
  const { score, band, regionCode, measures, motorwayShare = 0 } = dto;
  const common = {
    motorwayShare,
    passes: dto.passes.map((pass) => ({
      ...pass,
      passedAt: Date.parse(pass.passedAt),
    })),
    stretches: feedback
      .filter((item) => item.kind === 'highRiskStretch')
      .map(({ startM, endM, roadName }) => ({ startM, endM, roadName })),
  };
  if (score !== null && band && regionCode && measures) {
    return {
      ...measures,
      ...common,
      status: 'scored',
      score,
      band,
      regionCode,
    };
  }

  const coverage = dto.feedback.find(({ kind }) => kind === 'outsideCoverage');
  return {
    ...common,
    status: 'unscored',
    reason: dto.unscoredReason ?? 'outsideCoverage',
    distanceM,
    coveredShare: coverage?.value ?? 0,
  };
}
