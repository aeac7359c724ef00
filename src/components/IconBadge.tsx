import {View} from 'react-native';
import {layout} from '../styles/layout';
import {tones, type Tone} from '../styles/theme';
import type {Icon} from './icon';

interface IconBadgeProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

export const IconBadge = ({
  icon: BadgeIcon,
  tone = 'action',
  size = 36,
}: IconBadgeProps) => (
  <View
    aria-hidden
    style={[
      layout.centered,
      {
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: tones[tone].background,
      },
    ]}>
    <BadgeIcon size={size / 2} color={tones[tone].foreground} />
  </View>
);
