import type { Refusal, RefusalCode } from '@seatfolk/core';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { learnClock } from '../clock';

const TIMEOUT_MS = 8000;

export class ApiError extends Error {
  /** `no_answer` when no refusal of the server's arrived. */
  readonly code: RefusalCode | 'no_answer';
  readonly fields: Record<string, string>;

  constructor({ code, message, fields = {} }: Omit<Refusal, 'code'> & Pick<ApiError, 'code'>) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

const NO_ANSWER = {
  code: 'no_answer',
  message: 'Could not reach Seatfolk. Check your connection and try again.',
} as const;

/** Neither a request nor the check of what became of it was answered. */
export const UNCONFIRMED = new ApiError({
  code: 'no_answer',
  message:
    'We could not confirm that, and it may have gone through. Check once you are back online.',
});

export function hasCode(error: unknown, ...codes: ApiError['code'][]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The request may or may not have taken effect. */
export function outcomeIsUnknown(error: unknown): boolean {
  return hasCode(error, 'no_answer', 'unavailable', 'internal');
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}

export type Send = <Reply = void>(
  method: string,
  url: string,
  config?: AxiosRequestConfig,
) => Promise<Reply>;

export interface ClientOptions {
  baseUrl: string;
  token?: string;
  onUnauthenticated?(): void;
  /** Called when the server fails a request, or cannot be reached. */
  onDoubt?(): void;
  /** Called instead when a request times out. */
  onSilence?(sentAt: number): void;
}

export function createSender({ baseUrl, token, ...hooks }: ClientOptions): Send {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  return async (method, url, config) => {
    const sentAt = Date.now();
    try {
      const { status, data, headers } = await http.request({ method, url, ...config });
      // A hotel's or campus's network answers 200 with its own sign-in page.
      if (status !== 204 && typeof data !== 'object') throw new Error('This is no reply of ours.');
      learnClock(String(headers.date), sentAt);
      return data;
    } catch (failure) {
      const { response, code } = failure as AxiosError<Refusal | undefined>;
      const error = new ApiError(response?.data?.code ? response.data : NO_ANSWER);
      if (error.code === 'unauthenticated') hooks.onUnauthenticated?.();
      if (code === 'ETIMEDOUT') hooks.onSilence?.(sentAt);
      else if (outcomeIsUnknown(error)) hooks.onDoubt?.();
      throw error;
    }
  };
}
