import { EXHIBIT_LIMITS, screenshotReadingSchema } from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import * as z from 'zod';
import { ApiError } from '../../platform/http/apiError';
import { limitBody } from '../../platform/http/bodyLimit';
import { clientAddress } from '../../platform/http/clientAddress';
import { createRouter, jsonReply, orError, type Router } from '../../platform/http/router';
import { gates } from '../accounts/access';
import type { Services } from '../services';

export const SCREENSHOTS_PATH = '/exhibits/read';
/** With room for the form's own headers. */
const BODY_BYTES = EXHIBIT_LIMITS.screenshots * (EXHIBIT_LIMITS.screenshotBytes + 4096);
/** On one server. Each holds its images in memory until it has had its turn. */
const UPLOADS_AT_ONCE = 8;
const UPLOADS_OF_ONE_CLIENT = 3;

const formSchema = z.object({
  images: z.preprocess(
    (sent) => (sent === undefined ? [] : [sent].flat()),
    z
      .array(z.file().meta({ type: 'string', format: 'binary' }))
      .min(1)
      .max(EXHIBIT_LIMITS.screenshots),
  ),
});

/** Guests are free to make, so the limits go by client. They apply before the body is read. */
function admitUpload({ rateLimits, settings }: Services): MiddlewareHandler<object> {
  const clients: string[] = [];
  return async (c, next) => {
    const client = clientAddress(c, settings);
    const soon = { retryAfterSeconds: 10 };
    if (clients.filter((other) => other === client).length >= UPLOADS_OF_ONE_CLIENT)
      throw new ApiError('rateLimited', soon);
    if (clients.length >= UPLOADS_AT_ONCE) throw new ApiError('unavailable', soon);
    clients.push(client);
    try {
      await rateLimits.spend('screenshotUploadsPerClient', client);
      await next();
    } finally {
      clients.splice(clients.indexOf(client), 1);
    }
  };
}

export function screenshotRoutes(services: Services): Router {
  const { onboarded } = gates(services);
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: SCREENSHOTS_PATH,
      summary: 'Read the messages in screenshots of a chat. Nothing is kept.',
      ...onboarded,
      middleware: [
        onboarded.middleware[0],
        admitUpload(services),
        limitBody(BODY_BYTES, 'imageTooLarge'),
      ] as const,
      request: {
        body: { required: true, content: { 'multipart/form-data': { schema: formSchema } } },
      },
      responses: {
        200: jsonReply(screenshotReadingSchema, 'The messages in order, without repeats'),
        ...orError,
      },
    }),
    async (c) => {
      const images = await Promise.all(
        c.req.valid('form').images.map(async (file) => new Uint8Array(await file.arrayBuffer())),
      );
      const outcome = await services.screenshots.read(images, c.req.raw.signal);
      if ('messages' in outcome) return c.json(outcome, 200);
      const { message } = new ApiError(outcome.problem);
      throw new ApiError(outcome.problem, { fields: { [`images.${outcome.place}`]: message } });
    },
  );

  return router;
}
