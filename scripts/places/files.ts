import { fileURLToPath } from 'node:url';

function dataFile(name: string): string {
  return fileURLToPath(new URL(`../../mobile-app/data/${name}`, import.meta.url));
}

export const LANDMARKS_FILE = dataFile('landmarks.csv');
export const LIST_FILE = dataFile('places.json');
