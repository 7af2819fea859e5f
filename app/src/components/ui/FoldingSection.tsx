import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  title: string;
  /** What is inside, shown while it is folded. */
  summary?: string;
  startsOpen?: boolean;
  /** Unfolds it, as for an error inside. It stays open afterwards. */
  mustOpen?: boolean;
}

/** A card whose content shows after a tap on its title. */
export function FoldingSection({ title, summary, startsOpen = false, mustOpen, children }: Props) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  if (mustOpen && !isOpen) {
    setIsOpen(true);
  }
  return (
    <Card isList>
      <Touchable
        aria-label={title}
        accessibilityHint={summary}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[layout.row, styles.header]}>
        <View style={layout.fill}>
          <Text variant="strong">{title}</Text>
          {!isOpen && summary ? (
            <Text variant="small" color="textSecondary">
              {summary}
            </Text>
          ) : null}
        </View>
        <View style={isOpen && styles.upsideDown}>
          <Icon name="expand" color="textSecondary" size={20} />
        </View>
      </Touchable>
      {isOpen && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.xs },
  upsideDown: { transform: [{ rotate: '180deg' }] },
  content: { gap: space.md, paddingBottom: space.sm },
});
