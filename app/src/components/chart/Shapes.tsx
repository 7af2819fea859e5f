import { memo } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { batchLabels, type LabelBatch } from '@chart/batchLabels';
import type { Shape } from '@chart/shapes';
import { pathAttributes, textAttributes } from '@chart/svgAttributes';
import { useTheme } from '@hooks/useTheme';
import type { Colors } from '@theme/colors';
import { fonts } from '@theme/typography';

interface Props {
  shapes: Shape[];
  /** The x at which the visible part of the drawing starts. */
  left: number;
  width: number;
  height: number;
  scale?: number;
  testID?: string;
}

function draw(shape: Shape | LabelBatch, key: number, colors: Colors) {
  if (shape.kind === 'path') {
    return <Path key={key} {...pathAttributes(shape, colors)} />;
  }
  const attributes =
    shape.kind === 'text'
      ? textAttributes(shape, colors)
      : {
          x: shape.x.join(' '),
          y: shape.y.join(' '),
          fontSize: shape.size,
          fill: colors[shape.color],
        };
  return (
    <Text key={key} fontFamily={fonts.semiBold} {...attributes}>
      {shape.text}
    </Text>
  );
}

function ShapesView({ shapes, left, width, height, scale = 1, testID }: Props) {
  const { colors } = useTheme();
  return (
    <Svg
      testID={testID}
      width={width * scale}
      height={height * scale}
      viewBox={`${left} 0 ${width} ${height}`}>
      {batchLabels(shapes).map((shape, index) => draw(shape, index, colors))}
    </Svg>
  );
}

/** Compared by value, so that a new reading redraws its own panel and no other. */
export const Shapes = memo(
  ShapesView,
  (before, after) => JSON.stringify(before) === JSON.stringify(after),
);
