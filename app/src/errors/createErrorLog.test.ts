import { series } from '@lahira/domain';
import { at } from '@lahira/domain/test/labours';
import { fakeServices } from '../../test/fakeServices';
import { AppError } from './AppError';
import { createErrorLog, MAX_LOG_ENTRIES } from './createErrorLog';

const offline = new AppError('unreachable');
let now;
let services;
let log;

const sourcesIn = async (errorLog) => (await errorLog.read()).map(({ source }) => source);

beforeEach(() => {
  now = at('10:00');
  services = fakeServices('', () => now);
  log = createErrorLog(services);
});

it('lists the latest error first', async () => {
  log.record('sync', offline);
  log.record('sign-in', offline);

  expect(await sourcesIn(log)).toEqual(['sign-in', 'sync']);
});

it('adds to the stored entries after a restart', async () => {
  await log.record('fatal error', new TypeError());

  const restarted = createErrorLog(services);
  restarted.record('start-up', new TypeError());

  expect(await sourcesIn(restarted)).toEqual(['start-up', 'fatal error']);
});

it('counts a repeat in the entry that it repeats', async () => {
  await log.record('sync', offline);
  now = at('10:05');

  await log.record('sync', offline);

  expect(await log.read()).toMatchObject([{ count: 2, firstAt: at('10:00'), lastAt: at('10:05') }]);
});

it('keeps a crash through a night of failed syncs', async () => {
  log.record('render', new TypeError());

  series(200).forEach(() => log.record('sync', new AppError('unreachable')));

  expect(await sourcesIn(log)).toEqual(['sync', 'render']);
});

it('drops the oldest entry when it is full', async () => {
  log.record('render', new TypeError());

  series(MAX_LOG_ENTRIES).forEach((number) => log.record(`query ${number}`, offline));

  expect(await sourcesIn(log)).not.toContain('render');
});

it('carries on in memory when it cannot be stored', async () => {
  services.settings.set = () => Promise.reject(new Error('database or disk is full'));

  await log.record('sync', offline);

  expect(await sourcesIn(log)).toEqual(['error log', 'sync']);
});

it.each(['{broken', '[7]'])('notes that the stored log %s cannot be read', async (stored) => {
  await services.settings.set('errorLog', stored);

  expect(await sourcesIn(createErrorLog(services))).toEqual(['error log']);
});
