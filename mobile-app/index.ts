import { registerRootComponent } from 'expo';
import { createElement, type ReactNode } from 'react';
import { App } from './App';
import { createPhoneDevice } from './device/phoneDevice';
import { holdSplash } from './device/splash';
import { createPlaceService } from './services/places/bundledPlaces';

holdSplash();
const device = createPhoneDevice();
const placeService = createPlaceService();

registerRootComponent(function Seatfolk(): ReactNode {
  return createElement(App, { device, placeService });
});
