import Svg, {G, Path, Rect} from 'react-native-svg';
import {colors, figureColors} from '../../styles/theme';

/** The same drawing as assets/mark.svg, from which the app icons and the splash are generated. */
export const GuiaraMark = ({size}: {size: number}) => (
  <Svg width={size} height={size} viewBox="0 0 96 96">
    <Rect width={96} height={96} rx={26} fill={figureColors.received} />
    <G
      fill="none"
      stroke={colors.onAction}
      strokeWidth={6}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path d="M66 32 55 22H35a7 7 0 0 0-7 7v38a7 7 0 0 0 7 7h26a7 7 0 0 0 7-7V60" />
      <Path d="m42 52 8 8 18-17" />
    </G>
  </Svg>
);
