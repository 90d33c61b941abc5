export * from './contract/events';
export * from './contract/notices';
export * from './contract/refusals';
export * from './contract/rideLinks';
export * from './contract/shapes';
export * from './rules/actions';
export * from './rules/announcements';
export * from './rules/boarding';
export * from './rules/codeLimits';
export * from './rules/commitments';
export * from './rules/creation';
export * from './rules/fare';
export * from './rules/geo';
export * from './rules/lifecycle';
export * from './rules/limits';
export * from './rules/looking';
export * from './rules/mailing';
export * from './rules/matching';
export * from './rules/moving';
export * from './rules/permissions';
export * from './rules/plan';
export * from './rules/profile';
export * from './rules/record';
export * from './rules/reminders';
export * from './rules/seats';
export * from './rules/segments';
export * from './rules/status';
export * from './rules/visibility';
export * from './rules/zones';
export * from './schemas/account';
export * from './schemas/notices';
export * from './schemas/parse';
export * from './schemas/search';
export * from './words/money';
export * from './words/notices';
export * from './words/phones';
export * from './words/text';
export * from './words/times';
export { codePointCount, instant, readUuid } from './schemas/fields';
export {
  acceptSchema,
  joinSchema,
  newRideSchema,
  PARTY_SIZES,
  partySchema,
  placeLabel,
  rideEditSchema,
  type ClockContext,
} from './schemas/ride';
