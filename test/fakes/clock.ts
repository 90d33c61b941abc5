/** A clock that stands still until a test moves it. */
export function createFakeClock(start = Date.now()) {
  let time = start;
  return {
    now: () => time,
    set(to: number | string) {
      time = new Date(to).getTime();
    },
    advance(milliseconds: number) {
      time += milliseconds;
    },
  };
}
