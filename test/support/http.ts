import { once } from 'node:events';
import { Agent, request, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { expect } from 'vitest';

const agent = new Agent({ keepAlive: true });

export interface Sending {
  token?: string;
  body?: unknown;
  /** Sent as it is, in place of `body` as JSON. */
  raw?: string | Buffer;
  headers?: Record<string, string>;
}

/** `route` is a method and a path, such as `GET /me`. */
export async function send(origin: string, route: string, sending: Sending = {}) {
  const [method, path] = route.split(' ');
  const payload = sending.raw ?? JSON.stringify(sending.body) ?? '';
  const headers = {
    'content-type': 'application/json',
    'content-length': Buffer.byteLength(payload),
    ...(sending.token && { authorization: `Bearer ${sending.token}` }),
    ...sending.headers,
  };
  const outgoing = request(origin, { agent, method, path, headers }).end(payload);
  // A connection that breaks after the headers fails the reading of the body instead.
  outgoing.on('error', () => {});
  const [response] = (await once(outgoing, 'response')) as [IncomingMessage];
  const text = await readText(response);
  const body = response.headers['content-type']?.includes('json') ? JSON.parse(text) : undefined;
  const status = response.statusCode ?? 0;
  return {
    status,
    headers: response.headers,
    text,
    body,
    /** Such as `200` or `409 seats_taken`. */
    outcome: status < 400 ? `${status}` : `${status} ${body?.code}`,
  };
}

export type Reply = Awaited<ReturnType<typeof send>>;

/** The body of a reply that has to be a success. */
export async function ok(pending: Promise<Reply>) {
  const reply = await pending;
  expect(reply.status, reply.text).toBeLessThan(300);
  return reply.body;
}

export async function outcomeOf(pending: Promise<Reply>): Promise<string> {
  return (await pending).outcome;
}

/** The fields that an `invalid_input` names, sorted. */
export async function badFieldsOf(pending: Promise<Reply>): Promise<string[]> {
  const reply = await pending;
  expect(reply.outcome).toBe('400 invalid_input');
  return Object.keys(reply.body.fields).sort();
}

/** How many of the replies had each outcome. */
export async function tally(pending: (Reply | Promise<Reply>)[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const { outcome } of await Promise.all(pending))
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
