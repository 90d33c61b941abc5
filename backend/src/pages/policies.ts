import { spanInWords, TIMING } from '@seatfolk/core';
import type { Config } from '../parts';
import { html, supportLink, webPage } from './html';

export function privacyPage(config: Config): string {
  return webPage(
    config,
    'Privacy',
    html`<p>
        ${config.operatorName} runs this service and holds its data. There are no adverts and no
        analytics.
      </p>
      <h2>What we keep</h2>
      <ul>
        <li>
          Until you delete your account: your email, name, phone number, gender, role, vehicle,
          rides, passkeys and whom you have blocked.
        </li>
        <li>
          A sign-in for up to ${spanInWords(TIMING.signInLifetime)}, and your Updates for
          ${spanInWords(TIMING.noticeKept)}.
        </li>
        <li>A search only if you switch on its alert, and only until its time has passed.</li>
        <li>
          For a day: when you joined a ride, sent a report or asked for a code, the last with a hash
          of your IP address.
        </li>
        <li>If you are banned, a hash of your email address, even after deletion.</li>
      </ul>
      <h2>Who sees it</h2>
      <ul>
        <li>
          Anyone signed in can see a ride’s route, time, fare, note and names. Girls-only rides are
          hidden from men, except that drivers see the route and time of one that needs a driver.
        </li>
        <li>
          Your number is shown only to the people on your ride, until a day after it ends. On a
          girls-only ride, a passenger must confirm them first.
        </li>
        <li>
          No other user is shown your email or gender. A report reaches us by email, with both
          people’s addresses.
        </li>
        <li>
          Our mail provider carries your codes and notices. Google learns the area of a map that you
          view, and WhatsApp or your maps app gets a number or a place when you tap it.
        </li>
      </ul>
      <h2>Deleting it</h2>
      <p>
        Delete your account in the app’s Profile, or <a href="/delete-account">on this site</a>. A
        ride’s route and time stay with the others who were on it, without your name. Backups hold
        your data until they are replaced.
      </p>`,
  );
}

export function termsPage(config: Config): string {
  return webPage(
    config,
    'Terms',
    html`<p>By using Seatfolk you agree to these terms with ${config.operatorName}.</p>
      <ul>
        <li>
          Seatfolk introduces people who want to share a cab. It runs no cabs, and cannot promise
          that a ride takes place.
        </li>
        <li>
          A fare is the creator’s estimate. Seatfolk moves no money: you settle among yourselves.
        </li>
        <li>
          Names, genders, drivers and vehicles are self-declared, and nobody checks them. Check the
          plate, and use your judgement.
        </li>
        <li>
          Give true details, and use other people’s numbers only for the ride. Drivers answer for
          their own licence and insurance.
        </li>
        <li>
          Abuse, harassment and offensive content are not tolerated. We read reports, and may ban an
          account.
        </li>
        <li>You may <a href="/delete-account">delete your account</a> at any time.</li>
      </ul>`,
  );
}

export function helpPage(config: Config): string {
  return webPage(
    config,
    'Help',
    html`<p><strong>If you are in danger, call the emergency services first.</strong></p>
      <p>
        To block or report someone, tap their name on the ride, or the dots beside a notice about
        them in Updates.
      </p>
      <p>For anything else, write to ${supportLink(config)}.</p>`,
  );
}
