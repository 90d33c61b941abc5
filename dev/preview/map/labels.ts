import { eachPlace } from '@seatfolk/mobile-app/services/places/catalogue';
import { toPixel, type Pixel, type Viewport } from './viewport';

const LETTER_WIDTH = 6.6;
const LINE_HEIGHT = 26;
const LONGEST_NAME = 24;
const PIXELS_PER_LABEL = 9000;

export interface Label extends Pixel {
  text: string;
}

/** The most important names in view that collide with neither each other nor the pins. */
export function labelsIn(view: Viewport, pins: Pixel[]): Label[] {
  const taken = pins.map((pin) => ({ ...pin, halfWidth: 10 }));
  const labels: Label[] = [];
  const latitudeInView = view.height / 2 / view.zoom;
  for (const { place } of eachPlace()) {
    if (Math.abs(place.lat - view.lat) > latitudeInView || place.label.length > LONGEST_NAME)
      continue;
    const { x, y } = toPixel(view, place);
    const halfWidth = (place.label.length * LETTER_WIDTH) / 2 + 6;
    // The bottom strip is left to the scale and the distance badge.
    const fits = x > halfWidth && x < view.width - halfWidth && y > 20 && y < view.height - 36;
    if (
      !fits ||
      taken.some(
        (other) =>
          Math.abs(other.x - x) < other.halfWidth + halfWidth &&
          Math.abs(other.y - y) < LINE_HEIGHT,
      )
    )
      continue;
    taken.push({ x, y, halfWidth });
    labels.push({ x, y, text: place.label });
    if (labels.length * PIXELS_PER_LABEL >= view.width * view.height) break;
  }
  return labels;
}
