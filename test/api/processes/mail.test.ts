import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { expect, onTestFinished, test } from 'vitest';
import { ok, send } from '../../support/http';
import { inTurn, times } from '../../support/lists';
import { newEmail } from '../../support/people';
import { setUpProduction } from '../../support/production';
import { startMailProxy } from '../../support/proxy';
import { startMailServer } from '../../support/smtp';
import { cutConnections, runSql } from '../../support/sql';

const production = setUpProduction(0);

test('mail goes through a server that demands STARTTLS and a login', async () => {
  const { cert, private: key } = generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keySize: 2048,
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const authority = join(tmpdir(), `${randomUUID()}.pem`);
  await writeFile(authority, cert);
  onTestFinished(() => rm(authority));
  const logins = [];
  const { url, mail } = await startMailServer({
    cert,
    key,
    disabledCommands: [],
    onAuth: ({ password }, { secure }, done) =>
      done(null, { user: logins.push({ password, secure }) }),
  });

  const server = await production.start({
    SMTP_URL: url.replace('//', '//rides:p%40ss@'),
    NODE_EXTRA_CA_CERTS: authority,
  });
  const email = newEmail();
  await ok(send(server.url, 'POST /auth/code/request', { body: { email } }));
  await server.signal('SIGTERM');
  expect(logins).toEqual([{ password: 'p@ss', secure: true }]);
  expect(mail).toMatchObject([{ to: email }]);
});

test('through a crash, a mail outage and cut connections, exactly the committed cancellations are told', async () => {
  const { servers, databaseUrl, mailbox } = production;
  const smtp = await startMailProxy(mailbox.url);
  const start = () => production.start({ SMTP_URL: smtp.url });
  servers.push(...(await Promise.all(times(2, start))));
  const cabs = await Promise.all(
    times(6, async () => {
      const [creator, member] = [
        await production.person({ pushEnabled: false }),
        await production.woman(),
      ];
      return {
        creator,
        member,
        rides: await inTurn(16, async () => ok(member.join(await creator.newRide()))),
      };
    }),
  );

  const mishaps = {
    10: () => cutConnections(databaseUrl),
    25: smtp.refuse,
    40: () => cutConnections(databaseUrl),
    55: () => servers[1].signal('SIGKILL'),
    80: smtp.restore,
  };
  let sent = 0;
  await Promise.all(
    cabs.map(async ({ creator, rides }) => {
      for (const ride of rides) {
        const server = servers.filter(({ isRunning }) => isRunning()).at(-(++sent % 2));
        await Promise.all([
          creator
            .via(server)
            .cancel(ride)
            .catch(() => null),
          mishaps[sent]?.(),
        ]);
      }
    }),
  );

  // What the killed server had taken is held for 45 seconds, which pass here while no server runs.
  await servers[0].signal('SIGTERM');
  await runSql(databaseUrl, `UPDATE notices SET mail_due_at = mail_due_at - interval '45 s'`);
  const server = await start();
  await expect
    .poll(() => runSql(databaseUrl, 'SELECT FROM notices WHERE mail_due_at IS NOT NULL'))
    .toEqual([]);

  let [cancelledCount, repeats] = [0, 0];
  for (const cab of cabs) {
    const member = cab.member.via(server);
    const cancelled = (await member.list('history')).map(({ id }) => id).sort();
    const mailed = mailbox.mail
      .filter(({ to, subject }) => to === member.email && subject === 'Ride cancelled')
      .map(({ text }) => /\/r\/(\S+)/.exec(text)[1]);
    expect((await member.notices()).map(({ rideId }) => rideId).sort()).toEqual(cancelled);
    expect([...new Set(mailed)].sort()).toEqual(cancelled);
    cancelledCount += cancelled.length;
    repeats += mailed.length - cancelled.length;
  }
  expect(cancelledCount).toBeGreaterThan(40);
  // Only a mail whose acknowledgement the outage cut off can go twice, and each server has five in flight.
  expect(repeats).toBeLessThanOrEqual(10);
});
