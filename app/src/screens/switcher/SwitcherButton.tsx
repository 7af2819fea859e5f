import { IconButton } from '@components/ui/IconButton';
import { useAuth } from '@hooks/useAuth';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { isShared, ownSignInsIn } from '@session/roster';
import { SwitcherSheet } from './SwitcherSheet';

/** Opens the list of colleagues and workplaces. It draws nothing if there are no others. */
export function SwitcherButton() {
  const { people: words } = useLocale().words;
  const { openSheet } = useOverlays();
  const auth = useAuth();
  if (auth.signIns.length < 2) {
    return null;
  }

  let title = words.change;
  if (!isShared(auth)) {
    title = words.changeWorkplace;
  } else if (ownSignInsIn(auth).length === 1) {
    title = words.changeMidwife;
  }

  return (
    <IconButton
      icon="switcher"
      color="primary"
      label={title}
      onPress={() => openSheet((close) => <SwitcherSheet title={title} close={close} />)}
    />
  );
}
