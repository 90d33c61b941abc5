import { buildPreview } from '../../../dev/builtPreview';

export const APP_FOLDER = 'test/e2e/app';

export default function build() {
  return buildPreview(APP_FOLDER);
}
