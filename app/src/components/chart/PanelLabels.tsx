import { memo } from 'react';
import { View } from 'react-native';
import { LABEL_WIDTH } from '@chart/drawPanels';
import type { Panel } from '@chart/shapes';
import { Shapes } from './Shapes';

/** Keeps the labels clear of a chart that has been scrolled up against them. */
const GAP = 4;

export const PanelLabels = memo(({ panels, scale }: { panels: Panel[]; scale?: number }) => (
  <View>
    {panels.map(({ name, labels, height }) => (
      <Shapes
        key={name}
        shapes={labels}
        left={GAP - LABEL_WIDTH}
        width={LABEL_WIDTH}
        height={height}
        scale={scale}
      />
    ))}
  </View>
));
