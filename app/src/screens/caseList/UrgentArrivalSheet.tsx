import { toIso } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v7 as uuid } from 'uuid';
import { Button } from '@components/ui/Button';
import { Sheet } from '@components/ui/Sheet';
import { Text } from '@components/ui/Text';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useSave } from '@hooks/queries/useSave';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import type { BirthTimes } from '../birthTimes/birthTimes';
import { useOpenBirthTimes } from '../birthTimes/useOpenBirthTimes';

/** Starts a case with nothing known but the time. */
export function UrgentArrivalSheet({ close }: { close(): void }) {
  const { arrival } = useLocale().words;
  const { navigate } = useNavigation();
  const { now } = useServices();
  const { me } = useColleagues();
  const [caseId] = useState(() => uuid());
  const { save } = useSave(caseId);
  const openBirthTimes = useOpenBirthTimes(caseId);

  const start = useAction(async (birth?: Partial<BirthTimes>) => {
    await save({ entity: 'case', fields: { admittedAt: toIso(now()) } });
    close();
    navigate('Partograph', { caseId });
    if (birth) {
      openBirthTimes(birth);
    }
  });

  return (
    <Sheet title={arrival.title} onClose={close}>
      <Text color="textSecondary">{arrival.hint}</Text>
      <Button variant="soft" label={arrival.deliveredBefore} onPress={() => start.run({})} />
      <Button
        variant="soft"
        label={arrival.deliveredHere}
        onPress={() => start.run({ place: 'facility', attendedBy: me.id })}
      />
      <Button label={arrival.undelivered} onPress={() => start.run()} />
    </Sheet>
  );
}
