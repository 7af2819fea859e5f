import {
  countChecksDone,
  isAfterBirth,
  measuredOf,
  REQUIRED_CHECKS,
  type Assessment,
} from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { useTheme } from '@hooks/useTheme';
import { radius } from '@theme/metrics';
import { dilationSketch, SKETCH, type Point } from './dilationSketch';

interface Props {
  assessment: Assessment;
}

const RING = { cx: SKETCH.width / 2, cy: SKETCH.height / 2, r: 19, strokeWidth: 4, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

const toPoints = (points: Point[]) => points.map(({ x, y }) => `${x},${y}`).join(' ');

function Dilation({ assessment: { readings, progress } }: Props) {
  const { colors } = useTheme();
  const dilations = measuredOf(readings, 'dilation');
  if (dilations.length === 0) {
    return <Icon name="chart" color="borderStrong" />;
  }
  const { examinations, lines } = dilationSketch(dilations, progress);
  const last = examinations.at(-1);

  return (
    <Svg
      testID="dilation-sketch"
      {...SKETCH}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round">
      {lines && <Polyline points={toPoints(lines.alert)} stroke={colors.warning} opacity={0.6} />}
      {lines && <Polyline points={toPoints(lines.action)} stroke={colors.danger} opacity={0.6} />}
      <Polyline points={toPoints(examinations)} stroke={colors.primary} strokeWidth={2.5} />
      {last && <Circle cx={last.x} cy={last.y} r={3.5} fill={colors.primary} />}
    </Svg>
  );
}

function Checks({ assessment }: Props) {
  const { colors } = useTheme();
  const done = Math.min(countChecksDone(assessment), REQUIRED_CHECKS);

  return (
    <>
      <Svg {...SKETCH} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors.primary}
          strokeDasharray={[(RING_LENGTH * done) / REQUIRED_CHECKS, RING_LENGTH]}
          transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
        />
      </Svg>
      <Text variant="caption" color="primary">{`${done}/${REQUIRED_CHECKS}`}</Text>
    </>
  );
}

/** Dilation against the two lines, or after the birth how many of the checks are done. */
export function ProgressDrawing({ assessment }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.background }]}>
      {isAfterBirth(assessment.stage) ? (
        <Checks assessment={assessment} />
      ) : (
        <Dilation assessment={assessment} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...SKETCH, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
