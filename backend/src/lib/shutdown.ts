/** Runs `stop` once on SIGINT or SIGTERM, and then ends the process. */
export function onShutdown(stop: () => Promise<void>): void {
  let stopping = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Not `once`: npm passes on the terminal's Ctrl-C, so the signal can arrive twice.
    process.on(signal, () => {
      if (stopping) return;
      stopping = true;
      void stop().then(() => process.exit(0));
    });
  }
}
