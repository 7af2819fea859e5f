import { caseAdmitted, fhr, ofTwin } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, choose, tap, type } from '../../../test/renderApp';

async function editAdmission(entries?) {
  const app = await atBedside(entries);
  await tap('More', 'Edit admission');
  return app;
}

it('asks whether G3P3 is right', async () => {
  await editAdmission();

  await type({ Gravida: '3', Para: '3' });
  await tap('Save');

  expect(screen.getByText('Is G3P3 right?')).toBeVisible();
});

it('asks about an admission days back', async () => {
  const app = await editAdmission();

  await tap(/^Admi.*08:00$/);
  await app.pick('08:00+-3');
  await tap('Save');

  expect(screen.getByText('Her admission is set to 04/01/2027, 08:00, 3 days ago.')).toBeVisible();
});

it('refuses fewer fetuses than have a heart rate', async () => {
  await editAdmission([caseAdmitted('08:00', { fetusCount: 2 }), ofTwin(2, fhr('09:00', 90))]);

  await choose('Number of fetuses', '1');
  await tap('Save');

  expect(screen.getByText(/^More babies have a heart rate or a birth/)).toBeVisible();
});
