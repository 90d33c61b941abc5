import type { Place } from '@seatfolk/core';
import { Keyboard } from 'react-native';
import { useStack, type PlaceRequest } from '../navigation/routes';
import { useRecentPlaces } from './useStored';

/** Gives the function that hands a place back to the form that asked for it. */
export function usePlaceChoice({ end, returnTo }: PlaceRequest): (place: Place) => void {
  const navigation = useStack();
  const [, remember] = useRecentPlaces();
  return (place) => {
    Keyboard.dismiss();
    remember(place);
    // `merge` keeps the form's other parameters, so all three forms take the same ones here.
    navigation.popTo(returnTo as 'Search', { picked: { end, place } }, { merge: true });
  };
}
