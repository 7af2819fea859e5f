import { renderAsync, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

// Jest picks the iOS files, so these two name the library's own Android ones.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android'),
);
jest.mock('@react-native-community/datetimepicker/src/picker', () => ({
  date: require('@react-native-community/datetimepicker/src/datepicker.android').default,
  time: require('@react-native-community/datetimepicker/src/timepicker.android').default,
}));

const TODAY = Date.parse('2027-01-07T10:00+08:00');
const YESTERDAY = Date.parse('2027-01-06T10:00+08:00');
const LAST_NIGHT = Date.parse('2027-01-06T23:55+08:00');
const DISMISSED = { action: 'dismissedAction' };

const dateDialog = {
  open: jest.fn(async () => ({ action: 'dateSetAction', timestamp: YESTERDAY })),
  dismiss: jest.fn(),
};
const timeDialog = {
  open: jest.fn(async () => ({ action: 'timeSetAction', timestamp: LAST_NIGHT })),
  dismiss: jest.fn(),
};
NativeModules.RNCDatePicker = dateDialog;
NativeModules.RNCTimePicker = timeDialog;
const { AndroidDateTimePicker } = require('./AndroidDateTimePicker');

const onPick = jest.fn();
const onCancel = jest.fn();
const props = { value: TODAY, timeZone: 'Asia/Makassar', onPick, onCancel };

function keepOpen(dialog) {
  dialog.open.mockImplementationOnce(
    () => new Promise((resolve) => dialog.dismiss.mockImplementationOnce(() => resolve(DISMISSED))),
  );
}

beforeEach(() => jest.clearAllMocks());

it("shows a 24-hour clock in the facility's zone", async () => {
  await renderAsync(<AndroidDateTimePicker {...props} mode="time" />);

  expect(timeDialog.open.mock.lastCall[0]).toMatchObject({
    is24Hour: true,
    timeZoneName: 'Asia/Makassar',
  });
});

it('answers after one dialog when only a date is wanted', async () => {
  await renderAsync(<AndroidDateTimePicker {...props} mode="date" />);

  expect(onPick.mock.calls).toEqual([[YESTERDAY]]);
});

it('asks for the time on the day that she picked', async () => {
  await renderAsync(<AndroidDateTimePicker {...props} mode="datetime" />);

  expect(timeDialog.open.mock.lastCall[0].value).toBe(YESTERDAY);
});

it('answers once, after both the date and the time', async () => {
  await renderAsync(<AndroidDateTimePicker {...props} mode="datetime" />);

  expect(onPick.mock.calls).toEqual([[LAST_NIGHT]]);
});

it('cancels when she closes the second dialog', async () => {
  timeDialog.open.mockResolvedValueOnce(DISMISSED);

  await renderAsync(<AndroidDateTimePicker {...props} mode="datetime" />);

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('leaves the dialog as she has set it when the screen behind renders again', async () => {
  keepOpen(timeDialog);
  await renderAsync(<AndroidDateTimePicker {...props} mode="time" />);

  await screen.rerenderAsync(
    <AndroidDateTimePicker {...props} mode="time" value={TODAY + 1000} onPick={jest.fn()} />,
  );

  expect(timeDialog.open).toHaveBeenCalledTimes(1);
});

describe('when it is unmounted', () => {
  beforeEach(async () => {
    keepOpen(timeDialog);
    await renderAsync(<AndroidDateTimePicker {...props} mode="time" />);
    await screen.unmountAsync();
  });

  it('closes the dialog', () => {
    expect(timeDialog.dismiss).toHaveBeenCalled();
  });

  it('does not report a cancellation', () => {
    expect(onCancel).not.toHaveBeenCalled();
  });
});
