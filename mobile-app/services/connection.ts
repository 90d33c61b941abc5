import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { createSender } from './api/client';

const RECHECK_MS = 3000;

export interface ConnectionMonitor {
  /** Asks the server whether it is there. */
  check(): void;
  /** Follows the network until the returned function is called. */
  start(): () => void;
}

/** Keeps react-query's online flag true only while the network is up and the server answers. */
export function createConnectionMonitor(apiUrl: string): ConnectionMonitor {
  const send = createSender({ baseUrl: apiUrl, onDoubt: () => onlineManager.setOnline(false) });
  let recheck: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isChecking = false;

  function check(): void {
    if (!isRunning || isChecking) return;
    isChecking = true;
    clearTimeout(recheck);
    void send('GET', '/health')
      .then(
        () => onlineManager.setOnline(true),
        () => (recheck = setTimeout(check, RECHECK_MS)),
      )
      .finally(() => (isChecking = false));
  }

  return {
    check,
    start() {
      isRunning = true;
      // Left alone, netinfo would probe a Google address. `check` asks our own server instead.
      NetInfo.configure({
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityShouldRun: () => false,
      });
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) onlineManager.setOnline(false);
        check();
      });
      return () => {
        isRunning = false;
        clearTimeout(recheck);
        unsubscribe();
      };
    },
  };
}
