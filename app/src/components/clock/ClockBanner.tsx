import { isClockError, MINUTE } from '@lahira/domain';
import { useMovedEntries } from '@hooks/queries/useMovedEntries';
import { useClock } from '@hooks/useClock';
import { useLocale } from '@hooks/useLocale';
import { Strip } from '../ui/Strip';
import { useClockSheets } from './useClockSheets';

export function ClockBanner() {
  const { words, format } = useLocale();
  const { askTime, showMovedTimes } = useClockSheets();
  const { entries } = useMovedEntries();
  const error = useClock('error');
  const isMeasured = useClock('trust') === 'measured';
  const length = format.duration(Math.round(Math.abs(error) / MINUTE) * MINUTE);
  return (
    <>
      {entries.length > 0 && (
        <Strip
          icon="time"
          message={words.clock.movedBanner(entries.length)}
          onPress={showMovedTimes}
        />
      )}
      {isClockError(error) && (
        <Strip
          icon="time"
          message={error > 0 ? words.clock.fast(length) : words.clock.slow(length)}
          onPress={isMeasured ? undefined : askTime}
        />
      )}
    </>
  );
}
