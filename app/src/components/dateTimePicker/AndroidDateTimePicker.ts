import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DateTimePickerProps } from '@services/dateTimePicker';

interface Dialog {
  mode: 'date' | 'time';
  value: Date;
}

/** Android has no dialog for both, so `datetime` asks for the date and then for the time. */
export function AndroidDateTimePicker({
  mode,
  value,
  timeZone,
  onPick,
  onCancel,
}: DateTimePickerProps): null {
  const [dialog, setDialog] = useState<Dialog>({
    mode: mode === 'time' ? 'time' : 'date',
    value: new Date(value),
  });
  const [failure, setFailure] = useState<Error>();

  const accept = useEffectEvent((picked: Date) => {
    if (mode === 'datetime' && dialog.mode === 'date') {
      setDialog({ mode: 'time', value: picked });
    } else {
      onPick(picked.getTime());
    }
  });
  const cancel = useEffectEvent(onCancel);

  useEffect(() => {
    let isOpen = true;
    DateTimePickerAndroid.open({
      ...dialog,
      is24Hour: true,
      timeZoneName: timeZone,
      onValueChange: (_event, picked) => accept(picked),
      // Android also reports the dismissal that we ask for below.
      onDismiss() {
        if (isOpen) {
          cancel();
        }
      },
      onError: setFailure,
    });
    return () => {
      isOpen = false;
      DateTimePickerAndroid.dismiss(dialog.mode);
    };
  }, [dialog, timeZone]);

  if (failure) {
    throw failure;
  }
  return null;
}
