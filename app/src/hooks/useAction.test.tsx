import { act, renderHook } from '@testing-library/react-native';
import { AppContext, createAppContext } from '@context/AppContext';
import { AppError } from '@errors/AppError';
import { fakeServices } from '../../test/fakeServices';
import { newOldSqlite } from '../../test/oldSqlite';
import { useAction } from './useAction';

function renderAction(action) {
  const app = createAppContext(fakeServices('', () => 0, newOldSqlite));
  const { result } = renderHook(() => useAction(action), {
    wrapper: ({ children }) => <AppContext value={app}>{children}</AppContext>,
  });
  return { run: () => result.current.run(), toast: () => app.overlays.getState().toast };
}

function failAtOnce() {
  throw new AppError('not_shared');
}

it('runs once for a double tap', async () => {
  const action = jest.fn(async () => {});
  const { run } = renderAction(action);

  await act(() => Promise.all([run(), run()]));

  expect(action).toHaveBeenCalledTimes(1);
});

it('shows a failure that comes before the action has returned a promise', async () => {
  const { run, toast } = renderAction(failAtOnce);

  await act(run);

  expect(toast()).toEqual({ failure: 'not_shared' });
});

it('runs again after such a failure', async () => {
  const action = jest.fn(failAtOnce);
  const { run } = renderAction(action);

  await act(run);
  await act(run);

  expect(action).toHaveBeenCalledTimes(2);
});
