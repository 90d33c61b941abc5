import type { Refusal, RefusalCode } from '@seatfolk/core';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';

const TIMEOUT_MS = 10_000;
const SLOW_MS = 2000;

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
  /** Called when a request is slow, or the server fails to answer it. */
  onDoubt?(): void;
}

export function createSender({ baseUrl, token, onUnauthenticated, onDoubt }: ClientOptions): Send {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  return async (method, url, config) => {
    const slow = setTimeout(() => onDoubt?.(), SLOW_MS);
    try {
      return (await http.request({ method, url, ...config })).data;
    } catch (failure) {
      const refusal = (failure as AxiosError<Refusal | undefined>).response?.data;
      const error = new ApiError(
        refusal?.code
          ? refusal
          : {
              code: 'no_answer',
              message: 'Could not reach Seatfolk. Check your connection and try again.',
            },
      );
      if (error.code === 'unauthenticated') onUnauthenticated?.();
      if (outcomeIsUnknown(error)) onDoubt?.();
      throw error;
    } finally {
      clearTimeout(slow);
    }
  };
}
