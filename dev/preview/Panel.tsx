import type { SignIn } from '@seatfolk/core';
import type { Device } from '@seatfolk/mobile-app/device/types';
import { saveSignIn } from '@seatfolk/mobile-app/services/personalStorage';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import type { Login } from '../logins';
import type { PanelFeed, PanelMessage } from '../previewShapes';
import { phoneState } from './phoneState';

const POLL_MS = 1000;
const WIDE_WINDOW = matchMedia('(min-width: 820px)');

function useFeed(panelUrl: string): PanelFeed {
  const [feed, setFeed] = useState<PanelFeed>({ logins: [], mail: [], pushes: [] });
  useEffect(() => {
    function poll(): void {
      if (!WIDE_WINDOW.matches || !navigator.onLine) return;
      // The next poll is the retry.
      fetch(`${panelUrl}/feed`)
        .then((response) => response.json())
        .then(setFeed, () => {});
    }
    poll();
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [panelUrl]);
  return feed;
}

function describe({ profile: { gender, vehicle } }: Login): string {
  if (vehicle) return `${vehicle.seats}-seat driver`;
  return gender === 'female' ? 'woman' : 'man';
}

function Messages({ title, messages }: { title: string; messages: PanelMessage[] }): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {messages.length === 0 && <p>None yet.</p>}
      {messages.map(({ to, subject, text }, position) => (
        <article key={position}>
          <small>
            To {to} · {subject}
          </small>
          {text.split('\n')[0]}
        </article>
      ))}
    </section>
  );
}

const NEXT_SIGN_IN = 'preview.nextSignIn';

/** Stores the login that was picked before the reload, while no app is running to write over it. */
export async function adoptPickedLogin(device: Device): Promise<void> {
  const picked = sessionStorage.getItem(NEXT_SIGN_IN);
  sessionStorage.removeItem(NEXT_SIGN_IN);
  if (picked) await saveSignIn(device, JSON.parse(picked) as SignIn);
}

export function Panel({ panelUrl }: { panelUrl: string }): ReactNode {
  const feed = useFeed(panelUrl);
  const phone = useSyncExternalStore(phoneState.subscribe, phoneState.get);

  async function signInAs({ email }: Login): Promise<void> {
    const response = await fetch(`${panelUrl}/sign-in/${email}`, { method: 'POST' });
    sessionStorage.setItem(NEXT_SIGN_IN, await response.text());
    location.reload();
  }

  return (
    <>
      <section aria-label="Test logins">
        <h2>Test logins</h2>
        <p>
          Each tab is its own person. Pick one, or sign in with any email and read its code below.
        </p>
        {feed.logins.map((login) => (
          <button key={login.email} onClick={() => signInAs(login)}>
            <b>{login.profile.name}</b>
            <small>
              {login.email} · {describe(login)}
            </small>
          </button>
        ))}
      </section>
      <section aria-label="This phone">
        <h2>This phone</h2>
        <label>
          <input
            type="checkbox"
            checked={phone.hasWhatsApp}
            onChange={({ target }) => phoneState.update({ hasWhatsApp: target.checked })}
          />
          WhatsApp installed
        </label>
        {phone.lastHandOver && (
          <article>
            <small>Last handed to the phone</small>
            {phone.lastHandOver}
          </article>
        )}
      </section>
      <Messages title="Latest mail" messages={feed.mail} />
      <Messages title="Latest pushes" messages={feed.pushes} />
    </>
  );
}
