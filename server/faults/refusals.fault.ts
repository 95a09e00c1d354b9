import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Case, Page } from '@couple-verdict/contract';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { RATE_LIMITS } from '../src/platform/http/rateLimits';
import { ANSWER, CASE_FORM, heard, invitePath, judgedCase } from '../src/testing/caseSteps';
import { succeeded, type Reply } from '../src/testing/client';
import { DATABASES } from '../src/testing/serverProcess';
import { expectState, requestsSpent, setUpRig, stopwatch } from './rig';

describe.for(DATABASES)('%s', (kind) => {
  test('while SMTP is down or silent, sign-in says so and spends no tries', async ({
    annotate,
  }) => {
    let silent = true;
    let letter = '';
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onConnect: (_session, greet) => void (silent || greet()),
      onData: (stream, _session, done) =>
        void text(stream).then((received) => {
          letter = received;
          done();
        }),
    });
    onTestFinished(() => smtp.close());
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const { port } = smtp.server.address() as AddressInfo;
    const { nobody } = await (await setUpRig(kind)).start({ SMTP_URL: `smtp://127.0.0.1:${port}` });
    const email = 'ann@example.com';
    const askForCode = (): Promise<Reply<unknown>> => nobody.post('/auth/email/start', { email });

    await once(smtp.server.close(), 'close');
    for (let tries = 0; tries <= RATE_LIMITS.codesPerMailbox.points; tries++) {
      expect((await askForCode()).body.error.code).toBe('mailUnavailable');
    }

    await once(smtp.listen(port, '127.0.0.1'), 'listening');
    const sinceAsking = stopwatch();
    expect((await askForCode()).body.error.code).toBe('mailUnavailable');
    await annotate(`gave up on a silent server after ${sinceAsking()} s`);

    silent = false;
    await succeeded(askForCode());
    const code = /(?<=code is )\d+/.exec(letter)?.[0];
    expect((await nobody.post('/auth/email/verify', { email, code })).status).toBe(200);
  });

  test('a full queue refuses at once, spends nothing and takes the same text later', async ({
    annotate,
  }) => {
    const { start, holdHearing } = await setUpRig(kind);
    const server = await start({ QUEUE_LIMIT: '1' });
    const owner = server.as(await server.signUp());
    const partner = server.as(await server.signUpGuest());
    const latecomer = server.as(await server.signUp());
    const invited = await judgedCase(owner);
    const link = await invitePath(owner, invited.id);
    const { caseId, release } = await holdHearing(owner);
    const sendDraft = (): Promise<Reply<Case>> =>
      latecomer.send('POST', '/cases', CASE_FORM, { 'Idempotency-Key': 'draft' });

    const sinceSending = stopwatch();
    expect((await sendDraft()).body.error.code).toBe('queueFull');
    await annotate(`refused after ${sinceSending()} s`);
    expect(sinceSending()).toBeLessThan(5);
    expect((await partner.post(link, { text: ANSWER })).body.error.code).toBe('queueFull');
    expect((await latecomer.get<Page<Case>>('/cases')).body.items).toEqual([]);
    expect(await requestsSpent(latecomer)).toBe(0);

    release();
    await expectState(owner, caseId, 'judged');
    expect((await heard(latecomer, (await succeeded(sendDraft())).id)).state).toBe('judged');
    await succeeded(partner.post(link, { text: ANSWER }));
    await expectState(owner, invited.id, 'final');
  });
});
