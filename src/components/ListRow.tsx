import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {colors, sizes, spacing} from '../styles/theme';
import {AppText} from './AppText';
import type {Icon} from './icon';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Replaces the chevron of a pressable row. Null shows no icon. */
  accessoryIcon?: Icon | null;
}

export const ListRow = ({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  accessoryIcon: AccessoryIcon = ChevronRight,
}: ListRowProps) => {
  const content = (
    <>
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={[layout.fill, layout.wrappingRow, styles.content]}>
        <View style={styles.text}>
          <AppText variant="label" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </View>
        {trailing}
      </View>
    </>
  );
  if (!onPress) {
    return <View style={[layout.row, styles.row]}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={[layout.row, styles.row]}>
      {content}
      {AccessoryIcon && (
        <AccessoryIcon size={18} color={colors.textSecondary} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: sizes.control, paddingVertical: spacing.md},
  leading: {marginRight: spacing.xs},
  content: {justifyContent: 'flex-end'},
  // Below this basis the trailing element wraps onto its own line.
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 104},
});
