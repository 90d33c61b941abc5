import { rideLink, type Notice } from '@seatfolk/core';

const MOST_LINES = 20;

/** One message for notices that waited together, oldest first. Of equal ones the last is kept. */
export function digestOf(notices: Notice[], publicUrl: string): Pick<Notice, 'title' | 'body'> {
  const distinct = new Map<string, Notice>();
  for (const notice of notices) {
    const key = notice.rideId + notice.body;
    distinct.delete(key);
    distinct.set(key, notice);
  }
  const shown = [...distinct.values()].slice(-MOST_LINES);
  const paragraphs = shown.map(({ body, rideId }, position) =>
    rideId === shown[position + 1]?.rideId
      ? body
      : `${body}\n${rideLink(new URL(publicUrl).origin, rideId)}`,
  );

  const [{ kind, title }] = shown as [Notice];
  const summary = kind === 'ride_found' ? 'More rides go your way' : 'Updates to your ride';
  return { title: shown.length === 1 ? title : summary, body: paragraphs.join('\n\n') };
}
