import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {normalizeText} from '../../../domain/text';
import {layout} from '../../styles/layout';
import {colors, sizes, spacing} from '../../styles/theme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {SearchField} from '../SearchField';
import {Touchable} from '../Touchable';
import {Sheet} from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 5;

export interface Option<Value = string> {
  value: Value;
  label: string;
  description?: string;
}

export interface SelectSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Adds a missing entry. `onPress` receives the search text. */
  addAction?: {label: string; onPress: (searchText: string) => void};
}

export const SelectSheet = <Value,>({
  title,
  options,
  value,
  onSelect,
  onClose,
  addAction,
}: SelectSheetProps<Value>) => {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({label, description = ''}) =>
    normalizeText(`${label} ${description}`).includes(
      normalizeText(searchText),
    ),
  );

  const selectValue = (selectedValue: Value) => {
    onClose();
    onSelect(selectedValue);
  };
  const addEntry = () => {
    onClose();
    addAction?.onPress(searchText.trim());
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={
        options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
          <SearchField
            value={searchText}
            placeholder={t('common.search')}
            onChange={setSearchText}
          />
        )
      }
      footer={
        addAction && (
          <Button
            variant="secondary"
            icon={Plus}
            label={addAction.label}
            onPress={addEntry}
          />
        )
      }>
      <View role="radiogroup" aria-label={title}>
        {matches.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectValue(option.value)}
              style={[layout.row, layout.topDivider, styles.option]}>
              <View style={layout.fill}>
                <AppText
                  variant={isSelected ? 'subheading' : 'large'}
                  color={isSelected ? colors.action : colors.text}>
                  {option.label}
                </AppText>
                {option.description ? (
                  <AppText variant="caption" numberOfLines={2}>
                    {option.description}
                  </AppText>
                ) : null}
              </View>
              {isSelected && <Check size={20} color={colors.action} />}
            </Touchable>
          );
        })}
      </View>
      {matches.length === 0 && (
        <AppText align="center" color={colors.textSecondary}>
          {t(options.length === 0 ? 'common.noOptions' : 'common.noMatches')}
        </AppText>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  option: {minHeight: sizes.control + spacing.xs, paddingVertical: spacing.sm},
});
