import { CommonActions } from '@react-navigation/native';
import type { Ride } from '@seatfolk/core';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useStack } from '../../navigation/routes';
import type { Intent } from './intents';

/** Carries on from "Join instead", which hands over the form's party size. */
export function useJoiningInstead(
  ride: Ride,
  partySize: number | undefined,
  open: (intent: Intent) => void,
): void {
  const navigation = useStack();

  useEffect(() => {
    if (!partySize) return;
    const openSheet = (): void => open({ type: 'join', partySize });
    if (Platform.OS !== 'ios') return openSheet();
    // iOS drops a sheet that is presented while the one before it is still closing.
    const stopListening = navigation.addListener('transitionEnd', () => {
      stopListening();
      openSheet();
    });
    return stopListening;
  }, [navigation, partySize, open]);

  // The form waits underneath until the seats are really theirs.
  const hasJoined = partySize !== undefined && ride.viewer === 'joined';
  useEffect(() => {
    if (!hasJoined) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'CreateRide');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [hasJoined, navigation]);
}
