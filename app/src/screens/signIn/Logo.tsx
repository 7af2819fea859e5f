import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Halo } from '@components/ui/Halo';
import { lightColors } from '@theme/colors';

/** The same drawing as `assets/logo.svg`, which the app icons are made from. */
export function Logo() {
  return (
    <Halo size={144}>
      <Svg width={64} height={64} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={16} fill={lightColors.primary} />
        <G fill="none" stroke={lightColors.background} strokeWidth={5.5} strokeLinecap="round">
          <Path d="M20 19V34A19 19 0 0 0 39 53H53" />
          <Path d="M33 41C39 42 44.5 39.5 47 33.5" />
        </G>
        <Circle cx={48.5} cy={22.5} r={5.5} fill={lightColors.background} />
      </Svg>
    </Halo>
  );
}
