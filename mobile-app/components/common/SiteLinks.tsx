import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { layout } from '../../design-system/layout';
import { Button } from './Button';

const PAGES = { Privacy: '/privacy', Terms: '/terms', Help: '/help' };

export function SiteLinks(): ReactNode {
  const { apiUrl, links } = useDevice();
  const toast = useToast();
  return (
    <View style={[layout.tightRow, layout.centred]}>
      {Object.entries(PAGES).map(([label, path]) => (
        <Button
          key={path}
          kind="quiet"
          label={label}
          onPress={() =>
            links.open(apiUrl + path).catch(() => toast('The page could not be opened'))
          }
        />
      ))}
    </View>
  );
}
