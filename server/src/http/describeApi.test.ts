import {
  acknowledgedFindings,
  assembleLabour,
  assessLabour,
  ERROR_STATUS,
  toIso,
} from '@lahira/domain';
import { z } from 'zod';
import published from '../../../docs/openapi.json';
import { apiForTests } from '../../test/apiForTests';
import { NEW_FACILITY, newColleague, newCoordinator } from '../../test/callers';
import { admit, close, create, edit, observe } from '../../test/writes';
import { describeApi } from './describeApi';

const api = apiForTests();
const now = toIso(Date.now());
const newCase = admit();
const caseId = newCase.id;
const slowHeart = observe(caseId, { valueNum: 95 });
let sari;
let dewi;

/** What is wrong with the value by a request body or a response of the published document. */
function problemsWith(value, { content }) {
  const withComponents = {
    ...content['application/json'].schema,
    $defs: published.components.schemas,
  };
  const jsonSchema = JSON.stringify(withComponents).replaceAll('#/components/schemas/', '#/$defs/');
  return z.fromJSONSchema(JSON.parse(jsonSchema)).safeParse(value).error?.issues ?? [];
}

async function acknowledgeSlowHeart() {
  const { cases, observations } = await sari.pull();
  const labour = assembleLabour([
    { entity: 'case', record: cases[0] },
    { entity: 'observation', record: observations[0] },
  ]);
  const findings = acknowledgedFindings(assessLabour(labour, Date.now()).warnings[0], []);
  await sari.push(
    create('acknowledgement', { ...findings, caseId, note: 'Miring kiri', acknowledgedAt: now }),
  );
}

beforeEach(async () => {
  sari = await newCoordinator(api);
  dewi = await newColleague(api, sari);
  await sari.push(newCase, slowHeart, edit(slowHeart, { valueNum: 96 }));
});

it('matches docs/openapi.json, which `npm run openapi -w server` writes', async () => {
  expect(await describeApi()).toEqual(published);
});

describe('a real pull with a record of every kind', () => {
  const documented = published.paths['/sync'].get.responses[200];
  let page;

  beforeEach(async () => {
    await acknowledgeSlowHeart();
    await sari.push(
      create('medication', { caseId, kind: 'other', name: 'RL', givenAt: now }),
      create('birth', { caseId, birthAt: now, weightGrams: 3100 }),
      create('referral', { caseId, destination: 'RSUD' }),
      create('deliveryNotes', { caseId, episiotomy: false }),
      create('note', { caseId, text: 'Infus RL', notedAt: now }),
      create('handover', { caseId, step: 'offered', offeredTo: dewi.user.id, note: 'Puasa' }),
      close(caseId),
    );
    await dewi.push(observe(caseId, { type: 'dilation', valueNum: 6 }));
    await sari.push(
      create('reopening', { caseId, reason: 'Berat salah', careGoesOn: false }),
      close(caseId, { closingNumber: 2 }),
    );
    page = await sari.pull();
  });

  it('has exactly the documented lists', () => {
    const { properties } = published.components.schemas.pullPage;

    // Only a page with more to come has `caseSizes`.
    expect([...Object.keys(page), 'caseSizes'].sort()).toEqual(Object.keys(properties).sort());
  });

  it('fits the documented schema', () => {
    expect(problemsWith(page, documented)).toEqual([]);
  });

  it('would not fit with a wrong field in a record', () => {
    page.cases[0].age = 'thirty';

    expect(problemsWith(page, documented)).toMatchObject([{ path: ['cases', 0, 'age'] }]);
  });
});

describe('a real push', () => {
  const { requestBody, responses } = published.paths['/sync'].post;

  it('fits the documented request', () => {
    expect(problemsWith({ sentAt: now, writes: [slowHeart] }, requestBody)).toEqual([]);
  });

  it('would not fit with a write of an unknown entity', () => {
    const writes = [{ ...slowHeart, entity: 'banana' }];

    expect(problemsWith({ sentAt: now, writes }, requestBody)).toMatchObject([
      { path: ['writes', 0, 'entity'] },
    ]);
  });

  it.each([
    ['ok', observe(caseId)],
    ['conflict', edit(slowHeart, { valueNum: 130 })],
    ['denied', observe(caseId, { valueNum: 999 })],
  ])('gets the documented reply for a result of %s', async (_, write) => {
    const { cursor } = await dewi.pull();

    const { body } = await dewi.call('POST /sync', { sentAt: now, cursor, writes: [write] });

    expect(problemsWith(body, responses[200])).toEqual([]);
  });
});

describe('errors', () => {
  it.each([
    ['POST /auth/code', { email: 'nobody' }],
    ['POST /auth/verify', { email: 'nobody@clinic.test', code: '000000' }],
    ['POST /auth/refresh', { refreshToken: 'unknown' }],
    ['POST /facility', NEW_FACILITY],
    ['POST /facility/join', { name: 'Dewi', joinCode: '000000' }],
    ['GET /facility/members', undefined],
    ['GET /sync?since=1.unknown', undefined],
  ])('documents the real error of %s under its status', async (request, body) => {
    const [method, path] = request.split(/[ ?]/);
    const { responses } = published.paths[path][method.toLowerCase()];

    const reply = await dewi.call(request, body);

    expect(problemsWith(reply.body, responses[reply.status])).toEqual([]);
  });

  it('documents every error code on some route', () => {
    const paths = JSON.stringify(published.paths);

    expect(Object.keys(ERROR_STATUS).filter((code) => !paths.includes(`"${code}"`))).toEqual([]);
  });
});
