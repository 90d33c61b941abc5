import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While it is on, the back button or gesture calls `onBack` with the way to leave after all. */
export function useBackGuard(isOn: boolean, onBack: (leave: () => void) => void): void {
  const navigation = useNavigation();
  usePreventRemove(isOn, ({ data: { action } }) => {
    const leave = (): void => navigation.dispatch(action);
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack(leave);
    else leave();
  });
}
