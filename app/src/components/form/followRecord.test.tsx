import { act, renderHook } from '@testing-library/react-native';
import { useForm, useWatch } from 'react-hook-form';
import { followRecord } from './followRecord';

const BEFORE = { babies: [{ weightGrams: '', apgar5: '' }] };

function openForm() {
  const { result } = renderHook(() => {
    const form = useForm({ defaultValues: BEFORE });
    return { form, babies: useWatch({ control: form.control, name: 'babies' }) };
  });
  const { form } = result.current;
  return {
    type: (path, value) => act(() => form.setValue(path, value)),
    receive: (babies) => act(() => followRecord(form, BEFORE, { babies })),
    babies: () => result.current.babies,
  };
}

it('shows what a colleague saved in a field that she has not touched', () => {
  const form = openForm();

  form.receive([{ weightGrams: '', apgar5: '9' }]);

  expect(form.babies()).toEqual([{ weightGrams: '', apgar5: '9' }]);
});

it('keeps what she typed in a field that a colleague saved too', () => {
  const form = openForm();
  form.type('babies.0.weightGrams', '3100');

  form.receive([{ weightGrams: '2900', apgar5: '9' }]);

  expect(form.babies()).toEqual([{ weightGrams: '3100', apgar5: '9' }]);
});

it('adds the fields of a twin that a colleague recorded', () => {
  const twins = [...BEFORE.babies, { weightGrams: '2400', apgar5: '' }];
  const form = openForm();

  form.receive(twins);

  expect(form.babies()).toEqual(twins);
});
