import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {radii, spacing, tones, type Tone} from '../styles/theme';
import {AppText} from './AppText';
import type {Icon} from './icon';
import {TextButton, type TextButtonProps} from './TextButton';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: Icon;
  action?: TextButtonProps;
}

export const Notice = ({
  message,
  tone = 'danger',
  icon: NoticeIcon = CircleAlert,
  action,
}: NoticeProps) => {
  const {background, foreground} = tones[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[
        layout.row,
        styles.notice,
        {backgroundColor: background, borderColor: `${foreground}33`},
      ]}>
      <NoticeIcon size={20} color={foreground} />
      <AppText style={styles.message}>{message}</AppText>
      {action && <TextButton color={foreground} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  message: {flex: 1, paddingVertical: spacing.md},
});
