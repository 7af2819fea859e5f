import { caseAdmitted, fhr, ofTwin } from '@lahira/domain/test/labours';
import { atBedside, choose, tap } from '../../../test/renderApp';

it("records from the second twin's heart rate for that twin", async () => {
  const app = await atBedside([
    caseAdmitted('08:00', { fetusCount: 2 }),
    ofTwin(2, fhr('09:30', 140)),
  ]);

  await tap(/^FHR \(Baby 2\) · 140/);
  await choose('Fetal heart rate', '150');
  await tap(/^Save/);

  expect((await app.stored()).observations).toContainEqual(
    expect.objectContaining({ valueNum: 150, fetus: 2 }),
  );
});
