import { birth, caseAdmitted, labourWith, urgentArrival } from '@lahira/domain/test/labours';
import { errorsOf, submitClosing } from '../../../test/submitClosing';

describe('closing an urgent arrival', () => {
  const labour = labourWith(urgentArrival('08:00'), birth('06:00'));
  const admission = { patientName: 'Siti', age: '26', gravida: '2', para: '1' };

  it('asks for her name, age and parity', () => {
    expect(errorsOf(submitClosing(labour, 'spontaneous_vaginal'))).toEqual(
      Object.keys(admission).map((name) => `admission.${name} required`),
    );
  });

  it('lets her gestation and time of rupture stay unknown', () => {
    expect(submitClosing(labour, 'spontaneous_vaginal', { admission }).success).toBe(true);
  });

  it('refuses more births than her pregnancies allow', () => {
    const tooMany = { admission: { ...admission, para: '5' } };

    expect(errorsOf(submitClosing(labour, 'spontaneous_vaginal', tooMany))).toEqual([
      'admission.gravida births_exceed_pregnancies',
    ]);
  });

  it('needs no name for a woman who was referred before she could give one', () => {
    expect(submitClosing(labour, 'referred_out').success).toBe(true);
  });
});

describe('an admission that a colleague completed while Close case was open', () => {
  const labour = labourWith(caseAdmitted('08:00', { gravida: 4, para: 3 }));
  const errorsWith = (admission) => errorsOf(submitClosing(labour, 'not_in_labour', { admission }));

  it('cannot be emptied', () => {
    expect(errorsWith({ age: '' })).toEqual(['admission.age required']);
  });

  it("refuses her gravida if it does not fit the colleague's para", () => {
    expect(errorsWith({ gravida: '1' })).toEqual(['admission.gravida births_exceed_pregnancies']);
  });
});
