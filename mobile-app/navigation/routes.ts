import { CommonActions, useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Person, Place, Point, SearchQuery } from '@seatfolk/core';
import type { Position } from '../device/types';
import type { RideDraft } from '../utils/rideDrafts';

export type RouteEnd = 'pickup' | 'destination';
export type FindMode = 'drive' | 'ride';

export interface Search extends SearchQuery<Place> {
  /** The pickup's. Without it, the time is shown in the phone's. */
  timeZone?: string | null;
}

/** What a place picker hands back to the form that opened it. */
export interface PickedPlace {
  picked?: { end: RouteEnd; place: Place };
}

export interface PlaceRequest {
  end: RouteEnd;
  returnTo: 'CreateRide' | 'EditRide' | 'Search';
  /** Suggestions around here come first. */
  near?: Point | null;
  current?: Place | null;
}

export type TabRoutes = {
  Find: { mode: FindMode; searchedAt?: number } | undefined;
  MyRides: undefined;
  History: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Email: undefined;
  Code: { email: string; wasJustSent: boolean };
  ProfileSetup: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Search: PickedPlace | undefined;
  CreateRide: ({ draft?: RideDraft } & PickedPlace) | undefined;
  EditRide: { rideId: string } & PickedPlace;
  /** `seats` is the party that the person came with, and `isInstead` opens the join sheet. */
  RideDetail: { rideId: string; seats?: number; isInstead?: boolean };
  NearRides: { search: Search; withMatches?: boolean };
  Updates: undefined;
  Report: Person & { rideId: string };
  Alerts: undefined;
  Blocked: undefined;
  PlacePicker: PlaceRequest;
  MapPicker: PlaceRequest & { located?: Position; typed?: string };
  EditProfile: undefined;
  Passkeys: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

type Stack = NativeStackNavigationProp<StackRoutes>;

export function useStack(): Stack {
  return useNavigation();
}

/** Goes to the top of Find, for a search that has just been saved. */
export function showMatches(navigation: Stack): void {
  navigation.popTo('Home', { screen: 'Find', params: { mode: 'ride', searchedAt: Date.now() } });
}

function keepScreens(navigation: Stack, isKept: (position: number, top: number) => boolean): void {
  navigation.dispatch((state) => {
    const routes = state.routes.filter((_, position) => isKept(position, state.index));
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}

/** Leaves only Home under this screen, when those between have lost their point. */
export function dropEarlierScreens(navigation: Stack): void {
  keepScreens(navigation, (position, top) => position === 0 || position === top);
}

/** Closes a form that has been sent. Unlike going back, this is not asked about. */
export function closeFinished(navigation: Stack): void {
  keepScreens(navigation, (position, top) => position < top);
}
