export const AVOIDABLE_FEATURES = ['freeways', 'tolls', 'ferries'] as const;

export type AvoidableFeature = (typeof AVOIDABLE_FEATURES)[number];
