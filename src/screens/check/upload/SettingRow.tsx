import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {
  SelectSheet,
  type Option,
} from '../../../components/overlay/SelectSheet';
import {Touchable} from '../../../components/Touchable';
import {layout} from '../../../styles/layout';
import {colors, sizes, spacing} from '../../../styles/theme';

interface SettingRowProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  /** Defaults to the label of the option that has `value`. */
  valueLabel?: string;
  valueColor?: string;
  onSelect: (value: Value) => void;
}

/** A row of the mapping that shows its value and opens a sheet to change it. */
export const SettingRow = <Value,>({
  valueLabel,
  valueColor = colors.action,
  ...sheetProps
}: SettingRowProps<Value>) => {
  const openOverlay = useOverlay();
  const {title, options, value} = sheetProps;
  return (
    <Touchable
      onPress={() =>
        openOverlay(close => <SelectSheet {...sheetProps} onClose={close} />)
      }
      style={[layout.row, styles.row]}>
      <AppText style={styles.title}>{title}</AppText>
      <AppText
        variant="label"
        align="right"
        color={valueColor}
        style={layout.fill}>
        {valueLabel ?? options.find(option => option.value === value)?.label}
      </AppText>
      <ChevronDown size={18} color={colors.textSecondary} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, paddingVertical: spacing.xs},
  title: {maxWidth: '50%'},
});
