export { isAtDestination } from './detection/arrival-rule.ts';
export * from './detection/detection.ts';
export * from './detection/finding.ts';
export * from './detection/journey-plan.ts';
export { isOffRoute } from './detection/off-route-rule.ts';
export { getOverdueAtMs } from './detection/overdue-rule.ts';
export { selectUsablePoints, shouldSamplePoint } from './detection/points.ts';
export * from './disclaimer.ts';
export * from './enums.ts';
export * from './format/distance.ts';
export * from './format/text-direction.ts';
export * from './format/time.ts';
export * from './geometry/route-match.ts';
export {
  getPositionAlongRoute,
  prepareRoute,
  splitRoute,
  type PreparedRoute,
} from './geometry/route.ts';
export {
  getDistanceM,
  interpolatePosition,
  movePosition,
} from './geometry/sphere.ts';
export * from './limits.ts';
export * from './location.ts';
export * from './messages/index.ts';
export * from './name.ts';
export * from './phone-number.ts';
export * from './progress.ts';
export * from './redaction.ts';
export * from './safety/apply-command.ts';
export type {
  Decision,
  EventEffect,
  MessageEffect,
} from './safety/decision.ts';
export * from './safety/safety-state.ts';
export * from './text.ts';
export * from './thresholds.ts';
export * from './time.ts';
