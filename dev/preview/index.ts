import { createPlaceService } from '@seatfolk/mobile-app/services/places/bundledPlaces';
import { startPreview } from './startPreview';

void startPreview(createPlaceService());
