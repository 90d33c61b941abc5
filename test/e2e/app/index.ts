import { createPlaceService } from '@seatfolk/mobile-app/services/places/bundledPlaces';
import { startPreview } from '../../../dev/preview/startPreview';
import { failingPlaceService } from '../../fakes/placeService';

// The preview itself, except that `?failingPlaces` hands it the fake.
void startPreview(
  location.search === '?failingPlaces' ? failingPlaceService : createPlaceService(),
);
