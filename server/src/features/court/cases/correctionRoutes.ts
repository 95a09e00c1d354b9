import { newAmendmentSchema, noteChangeSchema } from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';
import { createRouter, idParams, jsonBody, type Router } from '../../../platform/http/router';
import { gates } from '../../accounts/access';
import { withNoticeOnRefusal } from '../../notices/noticeOnRefusal';
import type { Services } from '../../services';
import { noteFact } from '../makingUp/factNotes';
import { amendCase } from './amendment';
import { viewCase } from './caseView';
import { COURT } from './court';
import { caseOrError, readCase } from './routes';

/** What a party can do about a ruling that misses something, or that they remember differently. */
export function correctionRoutes(services: Services): Router {
  const gate = withNoticeOnRefusal(services, gates(services).onboarded);
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: '/cases/{id}/amend',
      summary: 'Add to the story, once, and have it heard again in place of version 1',
      ...gate,
      request: { params: idParams, body: jsonBody(newAmendmentSchema()) },
      responses: caseOrError,
    }),
    async (c) => {
      const { caller } = c.var;
      const { id } = c.req.valid('param');
      const amended = await amendCase(services, id, caller, c.req.valid('json').text);
      return c.json(viewCase(amended, caller), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'put',
      path: '/cases/{id}/notes/{position}',
      summary: "Write, change or remove one's note on a fact of version 2, counted from 0",
      ...gate,
      request: {
        params: idParams.extend({ position: z.coerce.number().int().min(0) }),
        body: jsonBody(noteChangeSchema),
      },
      responses: caseOrError,
    }),
    async (c) => {
      const { caller } = c.var;
      const { id: caseId, position } = c.req.valid('param');
      const acting = { services, court: COURT, caseId, userId: caller.id };
      await noteFact(acting, position, c.req.valid('json').text);
      return c.json(await readCase(services, caseId, caller), 200);
    },
  );

  return router;
}
