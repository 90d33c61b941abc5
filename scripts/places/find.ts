// Prints, for each text, the places that the app would suggest in India.
import { createPlaceService } from '../../mobile-app/services/places/bundledPlaces';
import { countryView } from '../../mobile-app/services/places/countries';

const texts = process.argv.slice(2);
if (texts.length === 0) {
  console.error('Usage: npm run places:find -- "text" ...');
  process.exitCode = 1;
}

const places = createPlaceService();
for (const text of texts) {
  const suggestions = await places.suggest(text, countryView('IN'));
  console.log(JSON.stringify(suggestions.map(({ place }) => place)));
}
