import {
  caseSchema,
  checkInAnswerSchema,
  LIMITS,
  rewordingSchema,
  ruleOfferSchema,
  tickSchema,
  type Case,
} from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';
import { gates, type Caller } from '../../accounts/access';
import {
  createRouter,
  idParams,
  jsonBody,
  jsonReply,
  orError,
  type Router,
} from '../../../platform/http/router';
import { withNoticeOnRefusal } from '../../notices/noticeOnRefusal';
import type { Services } from '../../services';
import { answerCheckIn } from './checkIn';
import type { Acting, Court } from './party';
import { offerRule, withdrawProposal } from './rule';
import { takeBackHeldWords } from './screening';
import { rewordStep, tickStep } from './steps';

const stepParams = idParams.extend({ position: z.coerce.number().int().min(0) });
const responses = { 200: jsonReply(caseSchema, 'The case, as it now stands'), ...orError };

export function makingUpRoutes(services: Services, court: Court): Router {
  const { onboarded } = gates(services);
  const router = createRouter();

  async function act(
    caller: Caller,
    caseId: string,
    change: (acting: Acting) => Promise<void>,
  ): Promise<Case> {
    await change({ services, court, caseId, userId: caller.id });
    return court.read(services, caseId, caller);
  }

  router.openapi(
    createRoute({
      method: 'put',
      path: '/cases/{id}/ticks/{position}',
      summary: "Tick or untick one of the latest verdict's steps, counted from 0",
      ...onboarded,
      request: { params: stepParams, body: jsonBody(tickSchema) },
      responses,
    }),
    async (c) => {
      const { id, position } = c.req.valid('param');
      const tick = c.req.valid('json');
      return c.json(await act(c.var.caller, id, (as) => tickStep(as, position, tick)), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'put',
      path: '/cases/{id}/steps/{position}',
      summary: "Reword one's own step, or a joint one",
      ...withNoticeOnRefusal(services, onboarded),
      request: { params: stepParams, body: jsonBody(rewordingSchema) },
      responses,
    }),
    async (c) => {
      const { id, position } = c.req.valid('param');
      const words = c.req.valid('json');
      return c.json(await act(c.var.caller, id, (as) => rewordStep(as, position, words)), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'put',
      path: '/cases/{id}/rule',
      summary: "Propose words for the couple's rule, or agree to the other's by sending the same",
      ...withNoticeOnRefusal(services, onboarded),
      request: { params: idParams, body: jsonBody(ruleOfferSchema) },
      responses,
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await act(c.var.caller, id, (as) => offerRule(as, c.req.valid('json'))), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'delete',
      path: '/cases/{id}/proposed-rule',
      summary: "Withdraw one's own proposal",
      ...onboarded,
      request: { params: idParams },
      responses,
    }),
    async (c) => c.json(await act(c.var.caller, c.req.valid('param').id, withdrawProposal), 200),
  );

  router.openapi(
    createRoute({
      method: 'put',
      path: '/cases/{id}/check-in',
      summary: `Say whether it helped, from ${LIMITS.checkInDays} days after the verdict`,
      ...onboarded,
      request: { params: idParams, body: jsonBody(checkInAnswerSchema) },
      responses,
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      const { helped } = c.req.valid('json');
      return c.json(await act(c.var.caller, id, (as) => answerCheckIn(as, helped)), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'delete',
      path: '/cases/{id}/held-words',
      summary: "Erase one's own words that were held for telling of danger, and their notice",
      ...onboarded,
      request: { params: idParams },
      responses,
    }),
    async (c) => c.json(await act(c.var.caller, c.req.valid('param').id, takeBackHeldWords), 200),
  );

  return router;
}
