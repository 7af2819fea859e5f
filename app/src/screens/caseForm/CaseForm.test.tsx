import { fhr, iso } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { SARI } from '../../../test/oldSqlite';
import { atBedside, choose, renderApp, tap, type } from '../../../test/renderApp';

async function admit(changes?, membranes = 'Intact') {
  await tap('New case');
  await type({
    'Patient name': '  siti   aminah ',
    Age: ' 26',
    Gestation: '39',
    Gravida: '2',
    Para: '1',
    ...changes,
  });
  await choose('Membranes', membranes);
  await tap('Start partograph');
}

it('opens her partograph, with stray spaces gone from her name', async () => {
  await renderApp();

  await admit();

  expect((await screen.findByRole('heading', { name: 'siti aminah' })).children).toEqual([
    'siti aminah',
  ]);
});

it.each([
  ['an age of 260', { Age: '260' }, 'Enter a number from 10 to 60'],
  ['a gestation of 39,5', { Gestation: '39,5' }, 'Enter a whole number'],
  ['a blank name', { 'Patient name': ' ' }, 'This is needed'],
  ['G1P1', { Gravida: '1' }, 'Too few for P and A: count this pregnancy too'],
  ['risk notes that are too long', { 'Risk notes': 'a'.repeat(2001) }, 'At most 2,000 characters'],
])('refuses %s with a message that names the cause', async (_, changes, message) => {
  await renderApp();

  await admit(changes);

  expect(await screen.findByText(message)).toBeVisible();
});

it('wants the time of rupture for ruptured membranes', async () => {
  await renderApp();

  await admit({}, 'Ruptured');

  expect(await screen.findByText('This is needed')).toBeVisible();
});

it('asks to send notifications at the first case only', async () => {
  const { services } = await renderApp();

  await admit();
  await tap('Back');
  await admit();

  expect(services.reminders.timesAsked).toBe(1);
});

it('keeps a filled form when she goes back and thinks better of it', async () => {
  await renderApp();
  await tap('New case');
  await type({ Age: '26' });

  await tap('Back', 'Keep editing');

  expect(screen.getByDisplayValue('26')).toBeVisible();
});

it('sends only the fields that an edit changed', async () => {
  const app = await atBedside();
  await tap('More', 'Edit admission');

  await type({ Bed: '', Age: '27' });
  await tap('Save');

  expect((await app.stored()).queuedWrites.map(({ write }) => write.fields)).toEqual([
    { age: 27, bed: null },
  ]);
});

it('notes when an edit found twins', async () => {
  const app = await atBedside();
  await tap('More', 'Edit admission');

  await choose('Number of fetuses', '2');
  await tap('Save');

  expect((await app.stored()).case.twinsFoundAt).toBe(iso('10:00'));
});

it('deletes an empty case', async () => {
  await atBedside();

  await tap('More', 'Delete case', 'Delete');

  expect(await screen.findByText('No active labours. Start a new case.')).toBeVisible();
});

it.each([
  ['that has a reading', [fhr('09:00', 140)], SARI],
  ['to a midwife who did not create it', [], { ...SARI, id: 'dewi', role: 'midwife' }],
])('does not offer to delete a case %s', async (_, entries, user) => {
  await atBedside(entries, { user });

  await tap('More');

  expect(screen.queryByText('Delete case')).toBeNull();
});
