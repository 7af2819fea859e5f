import { View } from 'react-native';
import { Text } from '@components/ui/Text';

export interface Topic {
  title: string;
  lines: string[];
}

export function Topics({ topics }: { topics: Topic[] }) {
  return topics.map(({ title, lines }) => (
    <View key={title} accessible>
      <Text variant="label">{title}</Text>
      {lines.map((line) => (
        <Text key={line} variant="small" color="textSecondary">
          {line}
        </Text>
      ))}
    </View>
  ));
}
