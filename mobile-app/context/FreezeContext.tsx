import { createContext, useContext, useRef, useState, type ReactNode } from 'react';
import { useBackGuard } from '../hooks/useBackGuard';
import { requiredContext } from './requiredContext';

/** Runs the work with the screen frozen. While it is frozen already, nothing is run. */
type Freezer = (work: () => Promise<void>) => void;

const IsFrozenContext = createContext(false);
const [FreezerContext, useFreezer] = requiredContext<Freezer>('freezer');
export { useFreezer };

/** True while the screen waits for an answer. Every control then ignores the person. */
export function useIsFrozen(): boolean {
  return useContext(IsFrozenContext);
}

// A request cannot be called back, so leaving would only hide what becomes of it.
function NoWayBack(): ReactNode {
  useBackGuard(true, () => {});
  return null;
}

export function Freezable({ children }: { children: ReactNode }): ReactNode {
  const [isFrozen, setIsFrozen] = useState(false);
  // Two taps can both arrive before the first has been drawn.
  const isWorking = useRef(false);

  const freezeDuring: Freezer = (work) => {
    if (isWorking.current) return;
    isWorking.current = true;
    setIsFrozen(true);
    void work().finally(() => {
      isWorking.current = false;
      setIsFrozen(false);
    });
  };

  return (
    <FreezerContext value={freezeDuring}>
      <IsFrozenContext value={isFrozen}>{children}</IsFrozenContext>
      {isFrozen && <NoWayBack />}
    </FreezerContext>
  );
}
