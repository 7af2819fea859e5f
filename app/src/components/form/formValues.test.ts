import { caseFieldsSchema } from '@lahira/domain';
import { formSchemaOf } from './formValues';

const schema = formSchemaOf(caseFieldsSchema.pick({ gestationWeeks: true, para: true }));

it('reads each field as midwives write it', () => {
  expect(schema.parse({ gestationWeeks: '39+5', para: '10001' })).toEqual({
    gestationWeeks: 39,
    para: 1,
  });
});

it('tells a figure that it cannot read from one out of range', () => {
  const { issues } = schema.safeParse({ gestationWeeks: '50', para: '10011' }).error;

  expect(issues.map(({ message }) => message)).toEqual(['range:gestationWeeks', 'unreadable:para']);
});
