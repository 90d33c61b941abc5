import type { ReactNode } from 'react';
import { InnerScreen } from '../components/common/Screen';
import { PlaceSearch } from '../components/places/PlaceSearch';
import { END_NAMES } from '../components/ride/RouteLines';
import type { ScreenProps } from '../navigation/routes';

export function PlacePickerScreen({ route }: ScreenProps<'PlacePicker'>): ReactNode {
  return (
    <InnerScreen title={END_NAMES[route.params.end]}>
      <PlaceSearch request={route.params} />
    </InnerScreen>
  );
}
