import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../shared/hooks/useIsCompact';
import {layout} from '../styles/layout';
import {colors, radii, sizes, spacing} from '../styles/theme';
import {AppText} from './AppText';
import type {Option} from './overlay/SelectSheet';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) => {
  const isCompact = useIsCompact();
  return (
    <View role="tablist" style={styles.container}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              layout.centered,
              styles.segment,
              isSelected && styles.selected,
            ]}>
            <AppText
              variant={isCompact ? 'captionStrong' : 'label'}
              numberOfLines={1}
              color={isSelected ? colors.action : colors.textSecondary}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radii.control,
  },
  selected: {backgroundColor: colors.surface},
});
