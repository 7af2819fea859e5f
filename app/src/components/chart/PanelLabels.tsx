import { memo } from 'react';
import { View } from 'react-native';
import { LABEL_WIDTH } from '@chart/drawPanels';
import type { Panel } from '@chart/shapes';
import { Shapes } from './Shapes';

export const PanelLabels = memo(({ panels, scale }: { panels: Panel[]; scale?: number }) => (
  <View>
    {panels.map(({ name, labels, height }) => (
      <Shapes
        key={name}
        shapes={labels}
        left={-LABEL_WIDTH}
        width={LABEL_WIDTH}
        height={height}
        scale={scale}
      />
    ))}
  </View>
));
