export * from './contract/events';
export * from './contract/refusals';
export * from './contract/shapes';
export * from './rules/actions';
export * from './rules/announcements';
export * from './rules/creation';
export * from './rules/geo';
export * from './rules/lifecycle';
export * from './rules/limits';
export * from './rules/matching';
export * from './rules/permissions';
export * from './rules/plan';
export * from './rules/profileLocks';
export * from './rules/record';
export * from './rules/seats';
export * from './rules/status';
export * from './rules/visibility';
export * from './rules/zones';
export * from './schemas/account';
export * from './schemas/parse';
export { codePointCount, instant, readUuid } from './schemas/fields';
export {
  newRideSchema,
  PARTY_SIZES,
  partySchema,
  placeLabel,
  rideEditSchema,
  type ClockContext,
} from './schemas/ride';
export * from './schemas/search';
