import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';

interface Props extends PropsWithChildren {
  title: string;
  /** What its numbers are counted by. */
  basis?: string;
}

export function ReportCard({ title, basis, children }: Props) {
  return (
    <Card>
      <View>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {basis !== undefined && (
          <Text variant="small" color="textSecondary">
            {basis}
          </Text>
        )}
      </View>
      <View>{children}</View>
    </Card>
  );
}
