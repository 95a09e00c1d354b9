import { consentSchema } from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import { gates } from '../../accounts/access';
import { ApiError } from '../../../platform/http/apiError';
import { createRouter, idParams, jsonBody, type Router } from '../../../platform/http/router';
import type { Services } from '../../services';
import { tellParties } from './caseEvents';
import { viewCase } from './caseView';
import { statementOf } from './disclosures';
import { holdsCommonChat } from './exhibitSight';
import { caseOrError } from './routes';
import { lockCase, openCase, type Standing } from './standing';
import { statements } from './tables';

/** A chat holds the words of both, so each decides, and only once they have been able to read it. */
function saveConsent(
  { db }: Services,
  caseId: string,
  userId: string,
  mayPublishExhibits: boolean,
): Promise<Standing> {
  return db.transaction(async (tx) => {
    const { file, role } = await lockCase(tx, caseId, userId, ['owner', 'partner']);
    if (mayPublishExhibits && !holdsCommonChat(file)) throw new ApiError('wrongState');
    await tx
      .update(statements)
      .set({ mayPublishExhibits })
      .where(statementOf(caseId, role === 'owner' ? 'A' : 'B'));
    await tellParties(tx, { type: 'case.changed', caseId });
    return openCase(tx, caseId, userId);
  });
}

export function exhibitConsentRoutes(services: Services): Router {
  const router = createRouter();
  router.openapi(
    createRoute({
      method: 'put',
      path: '/cases/{id}/exhibits/consent',
      summary: "Agree, or no longer agree, that jurors may read the case's chats",
      ...gates(services).onboarded,
      request: { params: idParams, body: jsonBody(consentSchema) },
      responses: caseOrError,
    }),
    async (c) => {
      const { caller } = c.var;
      const { id } = c.req.valid('param');
      const saved = await saveConsent(services, id, caller.id, c.req.valid('json').mayPublish);
      return c.json(viewCase(saved, caller), 200);
    },
  );
  return router;
}
