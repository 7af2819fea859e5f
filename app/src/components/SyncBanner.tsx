import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useHasUnknownRecords } from '@hooks/queries/useHasUnknownRecords';
import { useUndecidedCount } from '@hooks/queries/useUndecidedCount';
import { useLocale } from '@hooks/useLocale';
import { useHasClockGoneBack, useSyncStatus } from '@hooks/useSyncStatus';
import { useTheme } from '@hooks/useTheme';
import { VARIANTS, type Variant } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

interface StripProps {
  message: string;
  icon: IconName;
  variant?: Variant;
  onPress?(): void;
}

function Strip({ message, icon, variant = 'info', onPress }: StripProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const style = [layout.row, styles.strip, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon name={icon} color={foreground} size={14} />
      <Text role="status" variant="caption" color={foreground} style={layout.fill}>
        {message}
      </Text>
      {onPress && <Icon name="forward" color={foreground} size={16} />}
    </>
  );
  return onPress ? (
    <Touchable aria-label={message} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

/** Whatever she should know about the connection, the clock and entries that need her decision. */
export function SyncBanner() {
  const { navigate } = useNavigation();
  const { words } = useLocale();
  const failure = useSyncStatus('failure');
  const isOffline = !useSyncStatus('isOnline') || failure === 'unreachable';
  const hasClockGoneBack = useHasClockGoneBack();
  const isClockWrong = useSyncStatus('isClockWrong') || hasClockGoneBack;
  const undecided = useUndecidedCount();
  const needsUpdate = useHasUnknownRecords();
  const isFailing = !isOffline && failure !== undefined && failure !== 'unauthorized';

  return (
    <>
      {undecided > 0 && (
        <Strip
          icon="conflict"
          message={words.sync.needsYou(undecided)}
          onPress={() => navigate('SyncStatus')}
        />
      )}
      {failure === 'unauthorized' && (
        <Strip
          icon="denied"
          message={words.errors.unauthorized}
          onPress={() => navigate('SignInAgain')}
        />
      )}
      {needsUpdate && <Strip icon="notice" message={words.common.updateApp} />}
      {isClockWrong && <Strip icon="time" message={words.sync.clockWrong} />}
      {isOffline && <Strip icon="offline" variant="inverse" message={words.sync.offline} />}
      {isFailing && <Strip icon="sync" variant="inverse" message={words.sync.failing} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
