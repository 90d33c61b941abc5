import {
  capacityOf,
  capacityProblem,
  mayRideGirlsOnly,
  plural,
  type Car,
  type Ride,
} from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useActor } from '../../context/SessionContext';
import { layout } from '../../design-system/layout';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Field, Hint, LockReason } from '../common/Field';
import { Marked } from '../common/Marked';
import { Text } from '../common/Text';
import { PartyTiles } from '../ride/PartyTiles';
import { anonymousParty, occupantsOf } from '../ride/seating';
import { CarCards } from './CarCards';
import type { RideValues } from './useRideForm';

/** The car on the form, and how many people must fit in it. */
function useSeating(editing: Ride | undefined): { car: Car; people: number } {
  const { control } = useFormContext<RideValues>();
  const [carSize, needsDriver, partySize] = useWatch({
    control,
    name: ['carSize', 'needsDriver', 'partySize'],
  });
  return { car: { carSize, needsDriver }, people: editing?.seatsTaken ?? partySize };
}

export function SeatFields({ editing, lock }: { editing?: Ride; lock?: string }): ReactNode {
  const actor = useActor();
  const { setValue } = useFormContext<RideValues>();
  const { car, people } = useSeating(editing);
  const tooMany = capacityProblem(car, people);
  const sevenSeaterFits = capacityProblem({ ...car, carSize: 7 }, people) === null;
  const advice = editing
    ? 'Keep “Needs a driver” off.'
    : 'Choose a smaller party, or go without a driver.';

  return (
    <>
      <Field label="Car">
        <CarCards
          chosen={car}
          occupants={
            editing
              ? occupantsOf(editing, actor.id).map(({ isYours }) => ({ isYours }))
              : anonymousParty(people, true)
          }
          hasDriver={editing?.status === 'driver_assigned'}
          locked={lock !== undefined}
          onChange={(carSize) => setValue('carSize', carSize, { shouldDirty: true })}
        />
        <LockReason reason={lock} />
      </Field>
      {tooMany && (
        <Marked isWrong>
          <Callout
            tone="yellow"
            title={editing ? 'Your passengers do not fit' : 'Your party does not fit'}
            message={sevenSeaterFits ? tooMany : `${tooMany} ${advice}`}
          >
            {sevenSeaterFits && (
              <Button
                label="Use the 7-seater"
                onPress={() => setValue('carSize', 7, { shouldDirty: true })}
              />
            )}
          </Callout>
        </Marked>
      )}
      {!editing && (
        <PartyTiles
          value={people}
          shown={capacityOf(car)}
          available={capacityOf(car)}
          onChange={(size) => setValue('partySize', size, { shouldDirty: true })}
        />
      )}
      {!car.needsDriver && <Hint>With no driver needed, the count includes whoever drives.</Hint>}
    </>
  );
}

/** The pinned bar's account of the seats, and of who may take them. */
export function SeatsToShare({ editing }: { editing?: Ride }): ReactNode {
  const { car, people } = useSeating(editing);
  const girlsOnly = useWatch<RideValues, 'girlsOnly'>({ name: 'girlsOnly' });
  const mayChoose = mayRideGirlsOnly(useActor().profile);
  const capacity = capacityOf(car);
  const spare = capacity - people;
  const sharing = spare === 0 ? 'No seats to share' : `${plural(spare, 'seat')} to share`;
  const held = `${people} of ${capacity} ${people === 1 ? 'is' : 'are'} ${editing ? 'taken' : 'yours'}`;
  return (
    <View aria-live="polite" style={layout.fill}>
      <Text variant="strong" color={spare < 0 ? 'yellow' : 'text'}>
        {spare < 0 ? `${plural(-spare, 'seat')} short` : sharing}
      </Text>
      <Hint>{spare < 0 ? `${people} people, ${capacity} seats` : held}</Hint>
      {mayChoose && (
        <Text
          variant="small"
          color={girlsOnly ? 'pink' : 'textMuted'}
        >{`Girls only is ${girlsOnly ? 'on' : 'off'}`}</Text>
      )}
    </View>
  );
}
