import { yupResolver } from '@hookform/resolvers/yup';
import { newRideSchema, type ClockContext, type NewRide, type Ride } from '@seatfolk/core';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import type { RouteValues } from './RouteFields';

export type CheckedRide = Required<NewRide>;
export type RideValues = Omit<CheckedRide, keyof RouteValues> & RouteValues;
export type RideFormState = UseFormReturn<RideValues, ClockContext, CheckedRide>;

// The form starts with no places, which the schema's own type does not allow for.
const resolve = yupResolver(newRideSchema) as unknown as Resolver<
  RideValues,
  ClockContext,
  CheckedRide
>;

/** When a ride is edited, everyone on it must fit, and an unchanged time needs no notice. */
export function useRideForm(defaultValues: RideValues, editing?: Ride): RideFormState {
  return useForm<RideValues, ClockContext, CheckedRide>({
    defaultValues,
    resolver: (values, _context, options) =>
      resolve(
        { ...values, partySize: editing?.seatsTaken ?? values.partySize },
        { now: values.departAt === editing?.departAt ? undefined : Date.now },
        options,
      ),
  });
}
