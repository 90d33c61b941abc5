import type { Contact } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { TOUCH_TARGET } from '../../design-system/tokens';
import { TintedIcon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function ContactButtons({ name, contact }: { name: string; contact: Contact }): ReactNode {
  const { links } = useDevice();
  const toast = useToast();

  function call(): void {
    links
      .open(`tel:${contact.phone}`)
      .catch(() => toast(`The call was not started. The number is ${contact.phone}.`));
  }

  async function openWhatsApp(): Promise<void> {
    // Any browser can open wa.me, so only WhatsApp's own scheme tells whether it is there.
    if (!(await links.canOpen('whatsapp://send'))) return toast('WhatsApp is not installed');
    await links.open(`https://wa.me/${contact.phone.slice(1)}`);
  }

  return (
    <>
      <Touchable aria-label={`Call ${name}`} onPress={call}>
        <TintedIcon name="phone" size={TOUCH_TARGET} />
      </Touchable>
      {contact.whatsapp && (
        <Touchable
          aria-label={`WhatsApp ${name}`}
          onPress={() => openWhatsApp().catch(() => toast('WhatsApp could not be opened'))}
        >
          <TintedIcon name="whatsapp" tone="green" size={TOUCH_TARGET} />
        </Touchable>
      )}
    </>
  );
}
