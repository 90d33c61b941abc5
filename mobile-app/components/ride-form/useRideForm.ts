import { yupResolver } from '@hookform/resolvers/yup';
import {
  capacityProblem,
  newRideSchema,
  readAmount,
  visibleOnly,
  type ClockContext,
  type NewRide,
  type Ride,
} from '@seatfolk/core';
import { useState } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { useDevice } from '../../context/DeviceContext';
import type { Device } from '../../device/types';
import { serverNow } from '../../services/clock';
import type { RideDraft } from '../../utils/rideDrafts';
import { tripValuesOf, type TripValues } from './tripValues';

export type CheckedRide = Required<NewRide>;
export type RideValues = TripValues &
  Omit<CheckedRide, keyof TripValues | 'fare'> & { fare: { amount: string } };
export type RideFormState = UseFormReturn<RideValues, ClockContext, CheckedRide>;

function startingValues(draft: RideDraft, device: Device): RideValues {
  const {
    id = device.newUuid(),
    partySize = 1,
    needsDriver = true,
    girlsOnly = false,
    note = '',
    fare,
  } = draft;
  const trip = tripValuesOf(draft, device);
  return {
    ...trip,
    id,
    carSize: draft.carSize ?? (capacityProblem({ carSize: 5, needsDriver }, partySize) ? 7 : 5),
    partySize,
    needsDriver,
    girlsOnly,
    note,
    fare: { amount: String(fare?.amount ?? '') },
    currency: fare?.currency ?? trip.currency,
  };
}

function fareIn({ fare: { amount }, currency }: RideValues): object | null {
  return currency && visibleOnly(amount).trim()
    ? { amount: readAmount(amount, currency), currency }
    : null;
}

// The form holds text and empty places, which the schema's own type does not allow for.
const resolve = yupResolver(newRideSchema) as unknown as (
  request: object,
  context: ClockContext,
  options: Parameters<Resolver<RideValues>>[2],
) => ReturnType<Resolver<RideValues, ClockContext, CheckedRide>>;

/** When a ride is edited, everyone on it must fit, and an unchanged time needs no notice. */
export function useRideForm(draft: RideDraft, editing?: Ride): RideFormState {
  const device = useDevice();
  // One id for the life of the form makes a second tap or a retry the same ride.
  const [defaultValues] = useState(() => startingValues(draft, device));
  return useForm<RideValues, ClockContext, CheckedRide>({
    defaultValues,
    resolver: (values, _context, options) =>
      resolve(
        { ...values, fare: fareIn(values), partySize: editing?.seatsTaken ?? values.partySize },
        { now: values.departAt === editing?.departAt ? undefined : serverNow },
        options,
      ),
  });
}
