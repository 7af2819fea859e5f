import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecorderContext } from '@context/RecorderContext';
import { useLocale } from '@hooks/useLocale';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { joinParts } from '@utils/joinParts';
import { Text } from './Text';

/** The line under every title. It also says who is recording and where, if that can change. */
export function Subtitle(props: { text?: string }) {
  const { name, facilityName } = useContext(RecorderContext);
  const { people } = useLocale().words;
  // Some screens are about the facility, and give its name themselves.
  const text = props.text === facilityName ? undefined : props.text;
  // Three texts would be cut too short to read.
  const isFacilityBelow = Boolean(text && name && facilityName);
  const recorder = joinParts([name, !isFacilityBelow && facilityName]);

  return (
    <>
      <View style={styles.line}>
        {text ? (
          <Text variant="small" color="textSecondary" numberOfLines={1} style={layout.shrink}>
            {text}
          </Text>
        ) : null}
        {recorder !== '' && (
          <Text
            aria-label={name === undefined ? recorder : people.recordingAs(recorder)}
            variant="caption"
            color="primary"
            numberOfLines={1}
            style={text ? styles.besideText : layout.shrink}>
            {recorder}
          </Text>
        )}
      </View>
      {isFacilityBelow && (
        <Text variant="caption" color="primary" numberOfLines={1}>
          {facilityName}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  besideText: { maxWidth: '50%', flexShrink: 0 },
});
