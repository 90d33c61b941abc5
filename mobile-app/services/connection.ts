import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { createSender } from './api/client';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 10_000;

export interface ConnectionMonitor {
  /** Asks the server now whether it is there. */
  probe(): void;
  /** Something failed, which may or may not be the connection. */
  onDoubt(): void;
  /** A request that was sent at this time had no answer. */
  onSilence(sentAt: number): void;
  /** Follows the network until the returned function is called. */
  start(): () => void;
}

/** Keeps react-query's online flag true only while the network is up and the server answers. */
export function createConnectionMonitor(apiUrl: string): ConnectionMonitor {
  const send = createSender({ baseUrl: apiUrl });
  let nextProbe: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let recoveredAt = 0;
  let isRunning = false;
  let latestProbe: Promise<unknown> | undefined;

  function goOffline(): void {
    onlineManager.setOnline(false);
    clearTimeout(nextProbe);
    nextProbe = setTimeout(probe, Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** failures++));
  }

  function goOnline(): void {
    if (!onlineManager.isOnline()) recoveredAt = Date.now();
    failures = 0;
    onlineManager.setOnline(true);
  }

  function probe(): void {
    clearTimeout(nextProbe);
    const sent = send('GET', '/health')
      .then(
        () => goOnline,
        () => goOffline,
      )
      .then((conclude) => {
        if (latestProbe !== sent) return;
        latestProbe = undefined;
        if (isRunning) conclude();
      });
    latestProbe = sent;
  }

  const isTrusted = (): boolean => isRunning && onlineManager.isOnline();

  return {
    probe,
    onDoubt() {
      if (isTrusted() && !latestProbe) probe();
    },
    onSilence(sentAt) {
      if (isTrusted() && sentAt >= recoveredAt) goOffline();
    },
    start() {
      isRunning = true;
      // Left alone, netinfo would probe a Google address.
      NetInfo.configure({
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityShouldRun: () => false,
      });
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) goOffline();
        else if (!onlineManager.isOnline()) probe();
      });
      return () => {
        isRunning = false;
        clearTimeout(nextProbe);
        unsubscribe();
      };
    },
  };
}
