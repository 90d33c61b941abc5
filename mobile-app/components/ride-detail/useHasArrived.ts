import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useStack } from '../../navigation/routes';

/** Whether a sheet may open by itself yet. iOS drops one that opens while the last is closing. */
export function useHasArrived(): boolean {
  const navigation = useStack();
  const [hasArrived, setHasArrived] = useState(Platform.OS !== 'ios');
  useEffect(() => navigation.addListener('transitionEnd', () => setHasArrived(true)), [navigation]);
  return hasArrived;
}
