import type { Device } from '../device/types';
import type { PlaceService } from '../services/places/types';
import { requiredContext } from './requiredContext';

export const [DeviceContext, useDevice] = requiredContext<Device>('device');
export const [PlaceServiceContext, usePlaceService] =
  requiredContext<PlaceService>('place service');
