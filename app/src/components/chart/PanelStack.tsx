import { memo } from 'react';
import { View } from 'react-native';
import type { Panel } from '@chart/shapes';
import { Shapes } from './Shapes';

interface Props {
  panels: Panel[];
  left: number;
  width: number;
  scale?: number;
}

export const PanelStack = memo(({ panels, ...viewport }: Props) => (
  <View>
    {panels.map(({ name, shapes, height }) => (
      <Shapes key={name} testID={`panel-${name}`} shapes={shapes} height={height} {...viewport} />
    ))}
  </View>
));
