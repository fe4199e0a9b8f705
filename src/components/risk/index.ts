export { HotspotRow } from './HotspotRow';
export { RiskProfileChart } from './RiskProfileChart';
export { ScoreBadge } from './ScoreBadge';
export { ScoreGauge } from './ScoreGauge';
export { describeScore, getBandLabel, getScoreTone } from './scoreLabels';
