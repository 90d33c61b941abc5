import { useState } from 'react';
import { useFreezer } from '../context/FreezeContext';

export interface Submission<Input> {
  submit(input: Input): void;
  isBusy: boolean;
  /** Why the last attempt failed. */
  error: unknown;
  clearError(): void;
}

/** The one way to send what someone asked for. Its screen is frozen until the answer is in. */
export function useSubmission<Input = void>(
  send: (input: Input) => Promise<unknown>,
): Submission<Input> {
  const freezeDuring = useFreezer();
  const [{ isBusy = false, error }, setAttempt] = useState<{ isBusy?: boolean; error?: unknown }>(
    {},
  );
  return {
    isBusy,
    error,
    clearError: () => setAttempt({}),
    submit: (input) =>
      freezeDuring(() => {
        setAttempt({ isBusy: true });
        return send(input).then(
          () => setAttempt({}),
          (failure: unknown) => setAttempt({ error: failure }),
        );
      }),
  };
}
