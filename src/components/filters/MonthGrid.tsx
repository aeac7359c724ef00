import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  addMonths,
  getMonthPeriod,
  isSamePeriod,
  type Period,
} from '../../../domain/dates';
import {useFormat} from '../../shared/hooks/useFormat';
import {useToday} from '../../shared/hooks/useToday';
import {layout} from '../../styles/layout';
import {colors, radii, sizes} from '../../styles/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Touchable} from '../Touchable';

interface MonthGridProps {
  value: Period | undefined;
  onSelect: (period: Period) => void;
}

export const MonthGrid = ({value, onSelect}: MonthGridProps) => {
  const {t} = useTranslation();
  const {formatMonth, formatShortMonth} = useFormat();
  const today = useToday();
  const [year, setYear] = useState(dayjs(value?.to ?? today).year());
  const months = Array.from({length: 12}, (_, index) =>
    getMonthPeriod(addMonths(`${year}-01-01`, index)),
  );

  return (
    <View style={layout.topDivider}>
      <View style={layout.spacedRow}>
        <IconButton
          icon={ChevronLeft}
          label={t('period.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="subheading">{year}</AppText>
        <IconButton
          icon={ChevronRight}
          label={t('period.nextYear')}
          disabled={year >= dayjs(today).year()}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.grid}>
        {months.map(month => {
          const isSelected = value !== undefined && isSamePeriod(month, value);
          const isFuture = month.from > today;
          return (
            <Touchable
              key={month.from}
              aria-label={formatMonth(month.from)}
              disabled={isFuture}
              onPress={() => onSelect(month)}
              style={[
                layout.centered,
                styles.month,
                isSelected && styles.selected,
                isFuture && styles.disabled,
              ]}>
              <AppText
                variant="large"
                color={isSelected ? colors.onAction : colors.text}>
                {formatShortMonth(month.from)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  month: {width: '25%', minHeight: sizes.control, borderRadius: radii.control},
  selected: {backgroundColor: colors.action},
  disabled: {opacity: 0.3},
});
