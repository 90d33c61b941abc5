-- Up Migration

ALTER TABLE rides
  ADD time_zone text,
  ADD fare_amount integer CHECK (fare_amount > 0),
  ADD fare_currency text,
  ADD CONSTRAINT fare_is_whole CHECK ((fare_amount IS NULL) = (fare_currency IS NULL));
