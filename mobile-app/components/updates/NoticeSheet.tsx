import { nameIn, type Notice } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet, SheetSeries } from '../common/Sheet';
import { Text } from '../common/Text';
import { BlockSheet } from '../people/BlockSheet';
import { SafetyRows } from '../people/SafetyRows';

interface Props {
  notice: Notice;
  userId: string;
  onClose(): void;
}

/** Reaches the person whom a notice is about, who may be on no ride any more. */
export function NoticeSheet({ notice, userId, onClose }: Props): ReactNode {
  const [isBlocking, setIsBlocking] = useState(false);
  // A notice that names nobody is about the ride's creator.
  const name = nameIn(notice.body);
  const person = { userId, name: name ?? 'the ride’s creator' };
  const title = name ?? 'The ride’s creator';
  return (
    <SheetSeries title={title} onClose={onClose}>
      {isBlocking ? (
        <BlockSheet person={person} rideId={notice.rideId} onClose={onClose} />
      ) : (
        <Sheet title={title} onClose={onClose}>
          <Text color="textSoft">{notice.body}</Text>
          <View>
            <SafetyRows
              person={person}
              rideId={notice.rideId}
              onBlock={() => setIsBlocking(true)}
              onClose={onClose}
            />
          </View>
        </Sheet>
      )}
    </SheetSeries>
  );
}
