import { yupResolver } from '@hookform/resolvers/yup';
import {
  LIMITS,
  searchFormSchema,
  type ClockContext,
  type Place,
  type SearchQuery,
} from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { Controller, FormProvider, useForm, type Resolver } from 'react-hook-form';
import { Button } from '../components/common/Button';
import { ActionBar, Body, InnerScreen } from '../components/common/Screen';
import { DepartureField } from '../components/ride-form/DepartureField';
import { RouteFields, type RouteValues } from '../components/ride-form/RouteFields';
import { PartyTiles } from '../components/ride/PartyTiles';
import { useLastSearch } from '../hooks/useStored';
import type { ScreenProps } from '../navigation/routes';
import { defaultDeparture } from '../utils/departure';

type Search = SearchQuery<Place>;
type SearchValues = RouteValues & Pick<Search, 'time' | 'seats'>;

// The form starts with no places, which the schema's own type does not allow for.
const resolver = yupResolver(searchFormSchema) as unknown as Resolver<
  SearchValues,
  ClockContext,
  Search
>;

function startingFrom(last: Search | null | undefined): SearchValues {
  const now = Date.now();
  const time = last && Date.parse(last.time) > now ? last.time : defaultDeparture(now);
  return { pickup: null, destination: null, seats: 1, ...last, time };
}

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const [lastSearch, saveSearch] = useLastSearch();
  const [defaultValues] = useState(() => startingFrom(lastSearch));
  const form = useForm<SearchValues, ClockContext, Search>({
    defaultValues,
    resolver,
    context: { now: Date.now },
  });
  const search = form.handleSubmit((query) => {
    saveSearch(query);
    navigation.popTo('Home', { screen: 'Find', params: { mode: 'ride' } });
  });

  return (
    <InnerScreen title="Search">
      <FormProvider {...form}>
        <Body>
          <RouteFields />
          <DepartureField name="time" />
          <Controller
            control={form.control}
            name="seats"
            render={({ field }) => (
              <PartyTiles
                label="Seats needed"
                value={field.value}
                shown={LIMITS.partySize}
                available={LIMITS.partySize}
                onChange={field.onChange}
              />
            )}
          />
        </Body>
        <ActionBar>
          <Button label="Find rides" icon="magnify" onPress={search} />
        </ActionBar>
      </FormProvider>
    </InnerScreen>
  );
}
