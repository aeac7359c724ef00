import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {colors, radii} from '../styles/theme';
import {AppText} from './AppText';

const getInitials = (name: string) => {
  const [first, ...rest] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
};

export const Avatar = ({name}: {name: string}) => (
  <View aria-hidden style={[layout.centered, styles.avatar]}>
    <AppText variant="label" color={colors.onAction} allowFontScaling={false}>
      {getInitials(name)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  avatar: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
});
