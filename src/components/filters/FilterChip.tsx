import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors, radii, sizes, spacing} from '../../styles/theme';
import {AppText} from '../AppText';
import type {Icon} from '../icon';
import {Touchable} from '../Touchable';

const APPEARANCES = {
  plain: {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
  },
  selected: {
    color: colors.action,
    backgroundColor: colors.actionTint,
    borderColor: colors.action,
  },
  onHeader: {
    color: colors.onHeader,
    backgroundColor: colors.headerControl,
    borderColor: colors.headerControl,
  },
};

export type ChipAppearance = keyof typeof APPEARANCES;

interface FilterChipProps {
  label: string;
  onPress: () => void;
  appearance?: ChipAppearance;
  icon?: Icon;
  /** False for a chip that acts directly instead of opening a sheet. */
  opensSheet?: boolean;
  /** Replaces the chevron with a clear button. */
  onClear?: () => void;
}

export const FilterChip = ({
  label,
  onPress,
  appearance = 'plain',
  icon: LeadingIcon,
  opensSheet = true,
  onClear,
}: FilterChipProps) => {
  const {t} = useTranslation();
  const {color, ...surface} = APPEARANCES[appearance];
  return (
    <View style={styles.chip}>
      <View style={[StyleSheet.absoluteFill, styles.surface, surface]} />
      <Touchable
        onPress={onPress}
        style={[
          layout.row,
          styles.button,
          onClear && styles.beforeClearButton,
        ]}>
        {LeadingIcon && <LeadingIcon size={16} color={color} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {opensSheet && !onClear && <ChevronDown size={16} color={color} />}
      </Touchable>
      {onClear && (
        <Touchable
          aria-label={t('common.clearFilter', {name: label})}
          onPress={onClear}
          style={[layout.centered, styles.clearButton]}>
          <X size={16} color={color} />
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {flexDirection: 'row', flexShrink: 1},
  // The visible pill is shorter than its touch target.
  surface: {
    top: spacing.xs,
    bottom: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  button: {
    flexShrink: 1,
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  beforeClearButton: {paddingRight: 0},
  label: {flexShrink: 1, maxWidth: 180},
  clearButton: {width: sizes.touchTarget, marginLeft: -spacing.xs},
});
