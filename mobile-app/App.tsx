import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Icon, type IconName } from './components/common/Icon';
import { Layer } from './components/common/Layer';
import { DeviceContext, PlaceServiceContext } from './context/DeviceContext';
import { ToastProvider } from './context/ToastContext';
import { FONT_FILES } from './design-system/fonts';
import { paperTheme } from './design-system/theme';
import type { Device } from './device/types';
import { Root } from './navigation/Root';
import type { PlaceService } from './services/places/types';

const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

export interface AppProps {
  device: Device;
  placeService: PlaceService;
}

export function App({ device, placeService }: AppProps): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!fontsLoaded && !fontError) return null;

  return (
    <DeviceContext value={device}>
      <PlaceServiceContext value={placeService}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
            <StatusBar style="light" />
            <Layer>
              <ToastProvider>
                <Root />
              </ToastProvider>
            </Layer>
          </PaperProvider>
        </SafeAreaProvider>
      </PlaceServiceContext>
    </DeviceContext>
  );
}
