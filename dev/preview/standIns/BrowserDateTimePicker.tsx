import { localClock, localDay, startOfLocalDay } from '@lahira/domain';
import { useState } from 'react';
import { Button } from '@components/ui/Button';
import { Sheet } from '@components/ui/Sheet';
import { useLocale } from '@hooks/useLocale';
import type { DateTimePickerProps } from '@services/dateTimePicker';

const INPUT_STYLE = { fontSize: 22, padding: 12 };

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  timeZone,
  onPick,
  onCancel,
}: DateTimePickerProps) {
  const { words } = useLocale();
  const [day, setDay] = useState(localDay(value, timeZone));
  const [clock, setClock] = useState(localClock(value, timeZone));
  const picked = startOfLocalDay(day, timeZone) + Date.parse(`1970-01-01T${clock}Z`);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={words.common.done}
          disabled={Number.isNaN(picked)}
          onPress={() => onPick(picked)}
        />
      }>
      {mode !== 'time' && (
        <input
          type="date"
          value={day}
          onChange={({ target }) => setDay(target.value)}
          style={INPUT_STYLE}
        />
      )}
      {mode !== 'date' && (
        <input
          type="time"
          value={clock}
          onChange={({ target }) => setClock(target.value)}
          style={INPUT_STYLE}
        />
      )}
    </Sheet>
  );
}
