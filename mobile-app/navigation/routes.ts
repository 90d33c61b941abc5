import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Place, Point, SearchQuery } from '@seatfolk/core';

export type RouteEnd = 'pickup' | 'destination';
export type FindMode = 'drive' | 'ride';

/** What a place picker hands back to the form that opened it. */
export interface PickedPlace {
  picked?: { end: RouteEnd; place: Place };
}

export interface PlaceRequest {
  end: RouteEnd;
  returnTo: 'CreateRide' | 'EditRide' | 'Search';
  /** Suggestions around here come first. */
  near: Point | null;
  current: Place | null;
}

export type TabRoutes = {
  Find: { mode: FindMode } | undefined;
  MyRides: undefined;
  History: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Email: undefined;
  Code: { email: string };
  ProfileSetup: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Search: PickedPlace | undefined;
  CreateRide: ({ from?: SearchQuery<Place> } & PickedPlace) | undefined;
  EditRide: { rideId: string } & PickedPlace;
  /** `joinWith` opens the join sheet at that party size. */
  RideDetail: { rideId: string; joinWith?: number };
  PlacePicker: PlaceRequest;
  MapPicker: PlaceRequest & { located?: Point };
  EditProfile: undefined;
  Passkeys: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStack(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
