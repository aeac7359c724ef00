import dayjs from 'dayjs';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  addMonths,
  getMonthPeriod,
  isSamePeriod,
  type IsoDate,
  type Period,
} from '../../../domain/dates';
import {useFormat} from '../../shared/hooks/useFormat';
import {useToday} from '../../shared/hooks/useToday';
import {layout} from '../../styles/layout';
import {Button} from '../Button';
import {RangeCalendar} from '../Calendar';
import {Sheet} from '../overlay/Sheet';
import {FilterChip} from './FilterChip';
import {MonthGrid} from './MonthGrid';

interface PeriodSheetProps {
  value: Period | undefined;
  onSelect: (period: Period) => void;
  onClose: () => void;
}

const getPresets = (today: IsoDate) =>
  [
    {name: 'thisMonth', period: getMonthPeriod(today)},
    {name: 'lastMonth', period: getMonthPeriod(addMonths(today, -1))},
    {name: 'last3Months', period: getMonthPeriod(today, 3)},
    {name: 'last12Months', period: getMonthPeriod(today, 12)},
    {
      name: 'thisYear',
      period: getMonthPeriod(`${dayjs(today).year()}-12-01`, 12),
    },
  ] as const;

export const PeriodSheet = ({value, onSelect, onClose}: PeriodSheetProps) => {
  const {t} = useTranslation();
  const {formatPeriod} = useFormat();
  const today = useToday();
  const [customRange, setCustomRange] = useState<Partial<Period>>();

  const selectPeriod = (period: Period) => {
    onClose();
    onSelect(period);
  };

  if (customRange) {
    const {from, to} = customRange;
    const period = from ? {from, to: to ?? from} : undefined;
    return (
      <Sheet
        title={t('period.custom')}
        subtitle={period ? formatPeriod(period) : t('period.customHint')}
        onClose={onClose}
        footer={
          <Button
            label={t('period.useRange')}
            disabled={!period}
            onPress={() => period && selectPeriod(period)}
          />
        }>
        <RangeCalendar value={customRange} onChange={setCustomRange} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('period.title')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon={CalendarRange}
          label={t('period.custom')}
          onPress={() => setCustomRange({})}
        />
      }>
      <View style={layout.wrappingRow}>
        {getPresets(today).map(({name, period}) => (
          <FilterChip
            key={name}
            label={t(`period.${name}`)}
            appearance={
              value && isSamePeriod(period, value) ? 'selected' : 'plain'
            }
            opensSheet={false}
            onPress={() => selectPeriod(period)}
          />
        ))}
      </View>
      <MonthGrid value={value} onSelect={selectPeriod} />
    </Sheet>
  );
};
