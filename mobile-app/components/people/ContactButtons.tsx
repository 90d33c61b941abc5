import type { Contact } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { layout } from '../../design-system/layout';
import { TOUCH_TARGET } from '../../design-system/tokens';
import { Button } from '../common/Button';
import { TintedIcon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface Props {
  name: string;
  contact: Contact;
  withWords?: boolean;
}

export function ContactButtons({ name, contact, withWords }: Props): ReactNode {
  const { links } = useDevice();
  const toast = useToast();

  function call(): void {
    links
      .open(`tel:${contact.phone}`)
      .catch(() => toast(`The call was not started. The number is ${contact.phone}.`));
  }

  function message(): void {
    // Any browser can open wa.me, so only WhatsApp's own scheme tells whether it is there.
    links
      .canOpen('whatsapp://send')
      .then((isThere) =>
        isThere
          ? links.open(`https://wa.me/${contact.phone.slice(1)}`)
          : toast('WhatsApp is not installed'),
      )
      .catch(() => toast('WhatsApp could not be opened'));
  }

  const ways = [
    { label: 'Call', icon: 'phone', tone: 'accent', onPress: call },
    { label: 'WhatsApp', icon: 'whatsapp', tone: 'green', onPress: message },
  ] as const;
  return (
    <View style={layout.tightRow}>
      {ways.slice(0, contact.whatsapp ? 2 : 1).map(({ label, icon, tone, onPress }) =>
        withWords ? (
          <Button
            key={label}
            kind="secondary"
            label={label}
            icon={icon}
            iconColor={tone}
            style={layout.fill}
            onPress={onPress}
          />
        ) : (
          <Touchable key={label} aria-label={`${label} ${name}`} onPress={onPress}>
            <TintedIcon name={icon} tone={tone} size={TOUCH_TARGET} />
          </Touchable>
        ),
      )}
    </View>
  );
}
