import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { Sheet } from '@components/ui/Sheet';
import { Text } from '@components/ui/Text';
import { Tile, TileGrid } from '@components/ui/Tile';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { describeCase } from '@text/describeCase';
import { radius, space } from '@theme/metrics';
import { entryGroupsOf } from './entryGroups';
import type { EntryKind } from './inputs';

interface Props extends LabourProps {
  onChoose(kind: EntryKind): void;
  close(): void;
}

export function EntryKindsSheet({ labour, onChoose, close }: Props) {
  const { words } = useLocale();
  const { colors } = useTheme();
  const { stage } = useAssessment(labour);

  function choose(kind: EntryKind): void {
    close();
    onChoose(kind);
  }

  const tile = (kind: EntryKind) => (
    <Tile key={kind} label={words.entry.add(words.shortTypes[kind])} onPress={() => choose(kind)}>
      <View style={[styles.icon, { backgroundColor: colors.primaryLight }]}>
        <Icon name={kind} color="primary" size={20} />
      </View>
      <Text variant="caption" align="center">
        {words.shortTypes[kind]}
      </Text>
    </Tile>
  );

  return (
    <Sheet title={words.quickAdd.title} subtitle={describeCase(labour.case, words)} onClose={close}>
      {entryGroupsOf(labour, stage, words).map(({ title, kinds }) => (
        <TileGrid key={title} title={title}>
          {kinds.map(tile)}
        </TileGrid>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  icon: { paddingHorizontal: space.gutter, paddingVertical: space.xs, borderRadius: radius.pill },
});
