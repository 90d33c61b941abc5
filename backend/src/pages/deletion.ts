import { DELETION_WORD } from '@seatfolk/core';
import type { Config } from '../parts';
import { html, webPage, type Html } from './html';

const TITLE = 'Delete your account';

/** What has been entered so far, and what was wrong with it. */
export type DeletionForm = Partial<Record<'email' | 'requester' | 'code' | 'problem', string>>;

const problemIn = ({ problem }: DeletionForm): Html =>
  html`${problem && html`<p role="alert">${problem}</p>`}`;

export function addressPage(config: Config, form: DeletionForm): string {
  return webPage(
    config,
    TITLE,
    html`<p>
        This erases your profile, cancels the upcoming rides that you created, and gives up your
        seats. It cannot be undone. First we email you a code, to check that the account is yours.
      </p>
      ${problemIn(form)}
      <form method="post" action="/delete-account/code">
        <label for="email">Email</label>
        <input
          id="email"
          name="email"
          inputmode="email"
          autocomplete="email"
          required
          value="${form.email}"
        />
        <button class="button">Send me a code</button>
      </form>`,
  );
}

export function confirmationPage(config: Config, form: DeletionForm): string {
  return webPage(
    config,
    TITLE,
    html`<p>Enter the code that we sent to <strong>${form.email}</strong>.</p>
      ${problemIn(form)}
      <form method="post" action="/delete-account">
        <input type="hidden" name="email" value="${form.email}" />
        <input type="hidden" name="requester" value="${form.requester}" />
        <label for="code">Code</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          required
          value="${form.code}"
        />
        <label for="confirmation">Type ${DELETION_WORD} to confirm</label>
        <input id="confirmation" name="confirmation" autocomplete="off" required />
        <button class="button danger">Delete my account and data</button>
      </form>
      <p><a href="/delete-account">Ask for a new code</a></p>`,
  );
}

export function deletedPage(config: Config): string {
  return webPage(
    config,
    'Account deleted',
    html`<p>Seatfolk no longer has an account for that address.</p>`,
  );
}
