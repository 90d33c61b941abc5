import escapeHtml from 'escape-html';
import type { Config } from '../parts';

/** Markup that is safe to send as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | false | undefined;

/** A template in which text stays text. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  const spelled = parts.map((part) =>
    part instanceof Html ? part.markup : escapeHtml(part || ''),
  );
  return new Html(String.raw({ raw: literals }, ...spelled));
}

// The app's tokens, from mobile-app/design-system.
const STYLE = new Html(`
  :root { color-scheme: dark }
  * { box-sizing: border-box }
  body { max-width: 600px; margin: 0 auto; padding: 32px 16px; background: #000; color: #c7c7cc;
    font: 15px/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere }
  header, label { font-size: 13px; font-weight: 600; letter-spacing: .5px; text-transform: uppercase }
  header, a { color: #5b9bf5 }
  h1, h2, strong { color: #fff }
  h1 { margin: 0 0 16px; font-size: 28px; line-height: 1.2 }
  h2 { margin: 24px 0 8px; font-size: 18px }
  ul { padding-left: 20px }
  label { display: block; margin: 16px 0 8px; color: #999 }
  input, .button { display: block; width: 100%; padding: 14px 16px; border-radius: 12px; color: #fff; font: inherit; font-size: 16px }
  input { border: 1px solid #707074; background: #1c1c1e }
  .button { margin-top: 12px; border: 0; background: #3367d6; font-weight: 600; text-align: center; text-decoration: none }
  .secondary, .danger { background: #2a2a2c }
  .danger { color: #ff6259 }
  [role=alert] { padding: 12px; border-radius: 12px; background: #ff625926; color: #fff }
  footer { margin-top: 32px; border-top: 1px solid #2a2a2c; color: #999; font-size: 13px }
  nav a { display: inline-block; padding: 14px 12px 14px 0 }
`);

export function supportLink({ supportEmail }: Config): Html {
  return html`<a href="mailto:${encodeURI(supportEmail)}">${supportEmail}</a>`;
}

export function webPage(config: Config, title: string, content: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="robots" content="noindex" />
      <title>${title} · Seatfolk</title>
      <style>
        ${STYLE}
      </style>
      <header>Seatfolk</header>
      <main>
        <h1>${title}</h1>
        ${content}
      </main>
      <footer>
        <p>Run by ${config.operatorName} · ${supportLink(config)}</p>
        <nav>
          <a href="/privacy">Privacy</a> <a href="/terms">Terms</a> <a href="/help">Help</a>
          <a href="/delete-account">Delete account</a>
        </nav>
      </footer>
    </html>`.markup;
}
