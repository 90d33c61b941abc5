import { yupResolver } from '@hookform/resolvers/yup';
import { LIMITS, searchFormSchema, type ClockContext } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useForm, type Resolver } from 'react-hook-form';
import { Button } from '../components/common/Button';
import { FormBody } from '../components/common/Form';
import { ActionBar, InnerScreen } from '../components/common/Screen';
import { PartyTiles } from '../components/ride/PartyTiles';
import { DepartureField } from '../components/ride-form/DepartureField';
import { RouteFields } from '../components/ride-form/RouteFields';
import { tripValuesOf, type TripValues } from '../components/ride-form/tripValues';
import { useDevice } from '../context/DeviceContext';
import type { Device } from '../device/types';
import { useLastSearch } from '../hooks/useStored';
import { showMatches, useStack, type Search } from '../navigation/routes';
import { serverNow } from '../services/clock';

type SearchValues = TripValues & { seats: number };
type Checked = Omit<Search, 'time'> & { departAt: string };

// The form starts with no places, which the schema's own type does not allow for.
const resolver = yupResolver(searchFormSchema) as unknown as Resolver<
  SearchValues,
  ClockContext,
  Checked
>;

function startingValues(last: Search | null | undefined, device: Device): SearchValues {
  const departAt = last && Date.parse(last.time) > serverNow() ? last.time : undefined;
  return { ...tripValuesOf({ ...last, departAt }, device), seats: last?.seats ?? 1 };
}

function SeatsField(): ReactNode {
  const { field } = useController<SearchValues, 'seats'>({ name: 'seats' });
  return (
    <PartyTiles
      value={field.value}
      shown={LIMITS.partySize}
      available={LIMITS.partySize}
      onChange={field.onChange}
    />
  );
}

export function SearchScreen(): ReactNode {
  const navigation = useStack();
  const device = useDevice();
  const [lastSearch, saveSearch] = useLastSearch();
  const [defaultValues] = useState(() => startingValues(lastSearch, device));
  const form = useForm<SearchValues, ClockContext, Checked>({
    defaultValues,
    resolver,
    context: { now: serverNow },
  });

  const search = form.handleSubmit(({ departAt, ...query }) => {
    saveSearch({ ...query, time: departAt, timeZone: form.getValues('timeZone') });
    showMatches(navigation);
  });

  return (
    <InnerScreen title="Search">
      <FormProvider {...form}>
        <FormBody>
          <RouteFields />
          <DepartureField />
          <SeatsField />
        </FormBody>
        <ActionBar>
          <Button label="Find rides" icon="magnify" onPress={search} />
        </ActionBar>
      </FormProvider>
    </InnerScreen>
  );
}
