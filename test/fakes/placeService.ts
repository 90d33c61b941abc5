import type { PlaceService } from '@seatfolk/mobile-app/services/places/types';

const fail = () => Promise.reject(new Error('The places list cannot be read.'));

export const failingPlaceService: PlaceService = { suggest: fail, nearest: fail, prepare: fail };
