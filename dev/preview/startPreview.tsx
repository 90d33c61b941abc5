import { App } from '@seatfolk/mobile-app/App';
import { MARK_SVG } from '@seatfolk/mobile-app/design-system/mark';
import type { PlaceService } from '@seatfolk/mobile-app/services/places/types';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import type { PreviewAddresses } from '../previewShapes';
import { createBrowserDevice } from './browserDevice';
import { adoptPickedLogin, Panel } from './Panel';
import './preview.css';

// A built preview learns its addresses from the page, and a live one from Expo's server.
const { apiUrl, panelUrl } = (window as { previewAddresses?: PreviewAddresses })
  .previewAddresses ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  panelUrl: process.env.EXPO_PUBLIC_PANEL_URL ?? '',
};

/** Runs the real app on browser stand-ins, with the panel beside it. */
export async function startPreview(placeService: PlaceService): Promise<void> {
  const device = createBrowserDevice(apiUrl);
  await adoptPickedLogin(device);
  registerRootComponent(() => <App device={device} placeService={placeService} />);

  const icon = Object.assign(document.createElement('link'), {
    rel: 'icon',
    href: `data:image/svg+xml,${encodeURIComponent(MARK_SVG)}`,
  });
  document.head.append(icon);
  createRoot(document.body.appendChild(document.createElement('aside'))).render(
    <Panel panelUrl={panelUrl} />,
  );
}
