import {
  caseSchema,
  commentSchema,
  invitePreviewSchema,
  replayListSchema,
  tallySchema,
  verdictSchema,
} from '@couple-verdict/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import * as z from 'zod';
import {
  describeViewer,
  hasReached,
  playScenes,
  WORDS,
  type Scene,
  type Viewer,
} from '../../../testing/caseScenes';
import type { DataExport } from '../../dataExport/schema';
import { listOperations } from '../../../testing/openApi';
import { startTestServer, type TestServer } from '../../../testing/testServer';

// A new field needs a row in FIELDS. A new kind of text needs a step in `playScenes`, and a row in
// SECRETS. A new GET route is read without being named.

type Rule = (viewer: Viewer) => boolean;

const reader: Rule = ({ role }) => role !== null;
const owner: Rule = ({ role }) => role === 'owner';
const partner: Rule = ({ role }) => role === 'partner';
const party: Rule = (v) => owner(v) || partner(v);
const publicReader: Rule = (v) => reader(v) && v.audience === 'public';
const ownerSide: Rule = (v) => owner(v) || publicReader(v);
const couple: Rule = (v) => party(v) && hasReached(v, 'withheld');
const bothSides: Rule = (v) => couple(v) || (publicReader(v) && v.stage === 'given');
/** The partner, also once they have left: what they wrote is still in their export. */
const answerer: Rule = (v) => v.name === 'partner' && hasReached(v, 'rehearing');
const linkHolder: Rule = (v) => v.stage === 'invited' && !owner(v);

/** Whether a viewer finds it in any reply at all, and exactly so: no more and no less. */
const SECRETS: Record<keyof typeof WORDS | keyof Scene['ids'], Rule> = {
  title: (v) => reader(v) || linkHolder(v),
  keptBack: ownerSide,
  earlierCase: owner,
  first: (v) => owner(v) || (publicReader(v) && v.stage !== 'given'),
  firstReplay: (v) => owner(v) || (publicReader(v) && !v.withChats),
  ownersChat: (v) => v.withChats && (owner(v) || bothSides(v)),
  answer: (v) => answerer(v) || bothSides(v),
  partnersChat: (v) => v.withChats && (answerer(v) || bothSides(v)),
  second: bothSides,
  secondReplay: bothSides,
  rewordedStep: couple,
  rule: couple,
  proposedRule: couple,
  note: couple,
  heldWords: (v) => partner(v) && v.stage === 'disclosed',
  earlyComment: reader,
  laterComment: (v) => bothSides(v) && hasReached(v, 'given'),
};

const SCHEMAS = {
  Case: caseSchema,
  Verdict: verdictSchema,
  Replays: replayListSchema,
  Comment: commentSchema,
  Tally: tallySchema,
  Link: invitePreviewSchema,
};
type Kind = keyof typeof SCHEMAS;

/** Who may ever find a value in each field. */
const FIELDS: Record<Kind, [Rule, fields: string][]> = {
  Case: [
    [reader, 'id caseNo title labelA labelB mode visibility state role hidden createdAt'],
    [reader, 'replayCount voteCount can.{retry,amend,invite,replay,publish,vote}'],
    [ownerSide, 'story owner.{jurorNo,gender,ageBand}'],
    [(v) => ownerSide(v) || couple(v), 'verdict'],
    [(v) => partner(v) || bothSides(v), 'partnerStatement'],
    [(v) => partner(v) || couple(v), 'mayPublish'],
    [(v) => party(v) || bothSides(v), 'firstRatio.{faultA,faultB}'],
    [
      (v) => party(v) || bothSides(v),
      'exhibits.side exhibits.messages.{number,sender,text,time,day}',
    ],
    [couple, 'mayPublishExhibits factNotes.{position,by,text}'],
    [party, 'summary failure progress.{stage,ahead}'],
    [owner, 'earlierCaseId amendment.{text,state,failure} progress.draft'],
    [owner, 'invite.{createdAt,expiresAt,wantsToTalk} makingUp.earlierSteps.action'],
    [SECRETS.heldWords, 'heldWords safety.kind safety.helplines.{purpose,name,phone,url}'],
    [
      (v) => owner(v) || couple(v),
      `ticks.{done,canTick} makingUp.{isTogether,checkIn.dueAt}
       makingUp.steps.{dueAt,doneAt,canReword,reworded.text,reworded.by}
       makingUp.checkIn.own.{helped,answeredAt}`,
    ],
    [
      couple,
      `makingUp.earlierSteps.{who,doneAt} makingUp.rule.{text,agreedAt}
       makingUp.proposedRule.{text,by} makingUp.checkIn.other.{helped,answeredAt}`,
    ],
  ],
  Verdict: [
    [
      (v) => ownerSide(v) || couple(v),
      `id caseId version amended createdAt faultA faultB
       issues facts considerations judgment order reconciliation
       detail.{language,issues,headline,considerations,judgment,orders,questions}
       detail.{model,promptVersion,narratorCorrection} detail.splits.{faultA,weight}
       detail.facts.{text,status,sources.side,sources.quote,sources.message}
       detail.steps.{who,when,issue,action,line}`,
    ],
  ],
  Replays: [
    [reader, 'nextCursor remaining pending'],
    [
      (v) => ownerSide(v) || couple(v),
      `failure items.{id,caseId,verdictVersion,createdAt}
       items.messages.{sender,text,time,timeGiven,quoted,instead,caption,epilogue}`,
    ],
    [(v) => owner(v) || bothSides(v), 'items.messages.{day,suppliedBy}'],
  ],
  Comment: [
    [reader, 'id targetType targetId text jurorNo gender ageBand createdAt editedAt'],
    [reader, 'mine byAuthor hidden withheld'],
  ],
  Tally: [
    [reader, 'total'],
    [(v) => reader(v) && v.name === 'juror', 'myChoice'],
    [
      (v) => party(v) || (reader(v) && (v.name === 'juror' || answerer(v))),
      `percentages.{A,B,equal}
       charts.gender.{group,total,percentages.A,percentages.B,percentages.equal}
       charts.ageBand.{group,total,percentages.A,percentages.B,percentages.equal}`,
    ],
  ],
  Link: [
    [() => true, 'status'],
    [linkHolder, 'title summary questions isPublic wantsToTalk'],
    [party, 'caseId'],
  ],
};

const ROWS = Object.entries(FIELDS).flatMap(([kind, rows]) =>
  rows.map(([rule, list]) => ({
    rule,
    fields: list.split(/\s+/).flatMap((entry) => {
      const [stem, endings = ''] = entry.split(/[{}]/);
      return endings.split(',').map((ending) => `${kind}.${stem}${ending}`);
    }),
  })),
);
/** A verdict's fields have their own rows, and a draft is a part of one. */
const TAKEN_WHOLE = ['Case.verdict', 'Case.progress.draft'];

function fieldsOfSchema(schema: z.ZodType, name: string): string[] {
  if (TAKEN_WHOLE.includes(name)) return [name];
  if ('unwrap' in schema)
    return fieldsOfSchema((schema as z.ZodOptional<z.ZodType>).unwrap(), name);
  if (!(schema instanceof z.ZodObject)) return [name];
  return Object.entries(schema.shape).flatMap(([key, part]) =>
    fieldsOfSchema(part, `${name}.${key}`),
  );
}

function filledFields(value: unknown, name: string): string[] {
  if (value === null || value === undefined) return [];
  if (Array.isArray(value)) return value.flatMap((item) => filledFields(item, name));
  if (typeof value !== 'object') return [name];
  const parts = Object.entries(value).flatMap(([key, part]) =>
    filledFields(part, `${name}.${key}`),
  );
  return TAKEN_WHOLE.includes(name) ? parts.slice(0, 1).map(() => name) : parts;
}

let server: TestServer;
let readable: string[];
beforeAll(async () => {
  server = await startTestServer();
  readable = (await listOperations(server.nobody))
    .filter(({ method, path }) => method === 'GET' && /^\/(cases|invites|notices|me)\b/.test(path))
    .flatMap(({ path }) => ['1', '2'].map((version) => path.replace('{version}', version)));
  readable = [...new Set(readable), '/cases?scope=public'];
});
afterAll(() => server.close());

async function readEverything({ caseId, token }: Scene, { client }: Viewer) {
  const replies: Record<string, unknown> = {};
  for (const route of readable) {
    const { status, body } = await client.get(
      route.replace('{id}', caseId).replace('{token}', token),
    );
    if (status === 200) replies[route] = body;
  }
  const itemsOf = (route: string) => (replies[route] as { items: { id: string }[] })?.items ?? [];
  const cards = ['/cases', '/cases?scope=public']
    .flatMap(itemsOf)
    .filter(({ id }) => id === caseId);
  const exported = replies['/me/export'] as DataExport | undefined;
  const byKind: Record<Kind, unknown> = {
    Case: [replies['/cases/{id}'], cards, exported?.cases.filter(({ id }) => id === caseId)],
    Verdict: [
      replies['/cases/{id}/verdicts/1'],
      replies['/cases/{id}/verdicts/2'],
      exported?.earlierVerdicts,
    ],
    Replays: [replies['/cases/{id}/replay'], { items: exported?.replays }],
    Comment: itemsOf('/cases/{id}/comments'),
    Tally: replies['/cases/{id}/votes'],
    Link: replies['/invites/{token}'],
  };
  return {
    // The feed also holds the case that was played before this one.
    text: JSON.stringify({ ...replies, '/cases?scope=public': cards }),
    fields: new Set(Object.entries(byKind).flatMap(([kind, value]) => filledFields(value, kind))),
  };
}

it('has a row for every field, and for no other', () => {
  const declared = Object.entries(SCHEMAS).flatMap(([kind, schema]) =>
    fieldsOfSchema(schema, kind),
  );
  expect(ROWS.flatMap(({ fields }) => fields).sort()).toEqual(declared.sort());
});

describe('at every stage, for every audience', () => {
  const [allowed, shown] = [new Set<string>(), new Set<string>()];

  async function faultsOf(scene: Scene, viewer: Viewer) {
    const faults: string[] = [];
    const who = describeViewer(viewer);
    const { text, fields } = await readEverything(scene, viewer);
    const marks: Record<string, string> = { ...WORDS, ...scene.ids };
    for (const [secret, rule] of Object.entries(SECRETS)) {
      const isSeen = secret in marks && text.includes(marks[secret]!);
      if (isSeen !== rule(viewer)) faults.push(`${who} ${isSeen ? 'sees' : 'misses'} ${secret}`);
    }
    for (const { name, client } of scene.viewers)
      if (name !== viewer.name && client.tokens && text.includes(client.tokens.userId))
        faults.push(`${who} sees the id of ${name}`);

    for (const row of ROWS.filter(({ rule }) => rule(viewer))) {
      const sight = `${viewer.role} sees ${row.fields[0]}`;
      allowed.add(sight);
      for (const field of row.fields) if (fields.delete(field)) shown.add(sight);
    }
    return [...faults, ...[...fields].map((field) => `${who} sees ${field}`)];
  }

  it.each([false, true])(
    'each viewer sees what is theirs and no more (chats: %s)',
    async (chats) => {
      const faults: string[] = [];
      await playScenes(server, chats, async (scene) => {
        for (const viewer of scene.viewers) faults.push(...(await faultsOf(scene, viewer)));
      });
      expect(faults).toEqual([]);
    },
  );

  it('no row admitted a role that never saw any of its fields', () => {
    expect([...allowed].filter((sight) => !shown.has(sight))).toEqual([]);
  });
});
