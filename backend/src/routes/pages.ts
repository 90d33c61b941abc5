import { randomUUID } from 'node:crypto';
import {
  codeRequestSchema,
  codeVerifySchema,
  confirmsDeletion,
  DELETION_WORD,
  invalidFields,
  LIMITS,
  parse,
  REFUSAL_STATUS,
  RefusalError,
} from '@seatfolk/core';
import { urlencoded, type Express, type Request, type RequestHandler } from 'express';
import { networkOf } from '../lib/network';
import type { Gates } from '../middleware/gates';
import { addressPage, confirmationPage, deletedPage } from '../pages/deletion';
import { helpPage, privacyPage, termsPage } from '../pages/policies';
import type { Context } from '../services/context';
import { deleteAccountWithCode, mailCode } from '../services/emailCodes';

export function addPageRoutes(app: Express, { anyone }: Gates, context: Context): void {
  const { config } = context;

  /** Answers with the page that `submit` gives, or else with the form again and the refusal. */
  function form(
    again: typeof addressPage,
    submit: (request: Request) => Promise<string>,
  ): RequestHandler[] {
    return [
      urlencoded({ limit: LIMITS.bodyBytes }),
      async (request, response) => {
        try {
          response.send(await submit(request));
        } catch (error) {
          if (!(error instanceof RefusalError)) throw error;
          response.status(REFUSAL_STATUS[error.refusal.code]);
          response.send(again(config, { ...request.body, problem: error.message }));
        }
      },
    ];
  }

  app.get('/privacy', (_request, response) => response.send(privacyPage(config)));
  app.get('/terms', (_request, response) => response.send(termsPage(config)));
  app.get('/help', (_request, response) => response.send(helpPage(config)));
  app.get('/delete-account', (_request, response) => response.send(addressPage(config, {})));

  app.post(
    '/delete-account/code',
    anyone('code request'),
    form(addressPage, async (request) => {
      const asked = parse(codeRequestSchema, { ...request.body, requester: randomUUID() });
      await mailCode(context, asked, networkOf(request, config.trustedProxies));
      return confirmationPage(config, asked);
    }),
  );

  app.post(
    '/delete-account',
    anyone('code check'),
    form(confirmationPage, async ({ body }) => {
      const attempt = parse(codeVerifySchema, body);
      if (!confirmsDeletion(String(body.confirmation)))
        throw new RefusalError(
          invalidFields({ confirmation: `Type ${DELETION_WORD} to confirm.` }),
        );
      await deleteAccountWithCode(context, attempt);
      return deletedPage(config);
    }),
  );
}
