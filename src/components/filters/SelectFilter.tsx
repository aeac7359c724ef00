import {useOverlay} from '../overlay/OverlayProvider';
import {SelectSheet, type Option} from '../overlay/SelectSheet';
import {FilterChip, type ChipAppearance} from './FilterChip';

interface SelectFilterProps<Value> {
  title: string;
  /** The option that turns the filter off. */
  allLabel: string;
  /** The chip's text while the filter is off. Defaults to `title`. */
  placeholder?: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  appearance?: ChipAppearance;
}

export const SelectFilter = <Value,>({
  title,
  allLabel,
  placeholder = title,
  options,
  value,
  onChange,
  appearance,
}: SelectFilterProps<Value>) => {
  const openOverlay = useOverlay();
  const openSheet = () =>
    openOverlay(close => (
      <SelectSheet
        title={title}
        options={[{value: undefined, label: allLabel}, ...options]}
        value={value}
        onSelect={onChange}
        onClose={close}
      />
    ));

  if (value === undefined) {
    return (
      <FilterChip
        label={placeholder}
        appearance={appearance}
        onPress={openSheet}
      />
    );
  }
  const label = options.find(option => option.value === value)?.label ?? title;
  return (
    <FilterChip
      label={label}
      appearance={appearance ?? 'selected'}
      onPress={openSheet}
      onClear={() => onChange(undefined)}
    />
  );
};
