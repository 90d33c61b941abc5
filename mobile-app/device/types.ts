import type { Notice, Point } from '@seatfolk/core';
import type { ComponentType } from 'react';

export interface MapRoute {
  pickup: Point | null;
  destination: Point | null;
}

/** A centre, and the degrees of latitude and longitude that must be in view around it. */
export interface MapRegion extends Point {
  latSpan: number;
  lonSpan: number;
}

export interface MapProps {
  /** The map moves here whenever these numbers change. */
  region: MapRegion;
  /** A blue dot, a red square, and a straight line once both are known. */
  route: MapRoute;
  /** Drawn faintly, behind the route. */
  otherRoutes?: { id: string; pickup: Point; destination: Point }[];
  /** Only a map that takes taps pans by touch: the others sit in scrolling pages. */
  onPress?(point: Point): void;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Each takes the server's WebAuthn options, and gives the response, or null if cancelled. */
export interface Passkeys {
  create(options: object): Promise<{ id: string } | null>;
  get(options: object): Promise<object | null>;
}

export interface Position extends Point {
  /** How far off it may be. */
  accuracyMeters: number;
}

export type Permission = 'granted' | 'denied' | 'undetermined';

/** All that the app needs from the thing it runs on. An entry point hands it to `App`. */
export interface Device {
  /** With no trailing slash. */
  apiUrl: string;
  /** The country of the device's locale, such as IN. */
  region: string | null;
  uses24HourClock: boolean;
  /** The IANA name. It changes when the phone travels. */
  timeZone(): string;
  Map: ComponentType<MapProps>;
  /** Holds the session token. */
  secureStore: KeyValueStore;
  storage: KeyValueStore;
  /** Null where passkeys are unsupported. */
  passkeys: Passkeys | null;
  links: {
    /** Ride links are `${origin}/r/${rideId}`. */
    origin: string;
    /** The link that opened the app. */
    initial(): Promise<string | null>;
    /** Reports links that arrive while the app runs, until the returned function is called. */
    subscribe(listener: (url: string) => void): () => void;
    canOpen(url: string): Promise<boolean>;
    open(url: string): Promise<void>;
    openSettings(): Promise<void>;
    share(text: string): Promise<'shared' | 'copied'>;
  };
  location: {
    /** Null without permission; rejects if there is no fix. It shows prompts only with `mayAsk`. */
    current(options: { mayAsk: boolean }): Promise<Position | null>;
  };
  notifications: {
    permission(): Promise<Permission>;
    requestPermission(): Promise<Permission>;
    show(notice: Notice): Promise<void>;
    /** Reports the ride of each alert that is tapped, also of one that opened the app. */
    onOpened(listener: (rideId: string) => void): () => void;
    clear(): Promise<void>;
  };
  haptics: { success(): void; warning(): void };
  newUuid(): string;
  hideSplash(): void;
}
