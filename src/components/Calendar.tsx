import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet} from 'react-native';
import DateTimePicker, {type DateType} from 'react-native-ui-datepicker';
import {ISO_DATE_FORMAT, type IsoDate, type Period} from '../../domain/dates';
import {useToday} from '../shared/hooks/useToday';
import {useAppSelector} from '../shared/redux/hooks';
import {selectLanguage} from '../shared/redux/preferencesSlice';
import {colors, radii, sizes, typography} from '../styles/theme';

const ICONS = {
  IconPrev: <ChevronLeft size={22} color={colors.text} />,
  IconNext: <ChevronRight size={22} color={colors.text} />,
};

/** Extends over the sheet's padding, so that a day is a full touch target at a width of 320. */
const CONTAINER_STYLE = {marginHorizontal: -10};

const toIsoDate = (date: DateType) => dayjs(date).format(ISO_DATE_FORMAT);

/** No date in the app can be in the future, so both calendars end at today. */
const useCommonProps = () => ({
  locale: useAppSelector(selectLanguage).toLowerCase(),
  maxDate: useToday(),
  components: ICONS,
  weekdaysFormat: 'short' as const,
  style: CONTAINER_STYLE,
  styles,
});

export const Calendar = ({
  value,
  onChange,
}: {
  value?: IsoDate;
  onChange: (date: IsoDate) => void;
}) => (
  <DateTimePicker
    {...useCommonProps()}
    mode="single"
    date={value}
    onChange={({date}) => onChange(toIsoDate(date))}
  />
);

export const RangeCalendar = ({
  value,
  onChange,
}: {
  value: Partial<Period>;
  onChange: (range: Partial<Period>) => void;
}) => (
  <DateTimePicker
    {...useCommonProps()}
    mode="range"
    allowRangeReset
    startDate={value.from}
    endDate={value.to}
    onChange={({startDate, endDate}) =>
      onChange({
        from: startDate ? toIsoDate(startDate) : undefined,
        to: endDate ? toIsoDate(endDate) : undefined,
      })
    }
  />
);

const cellLabel = {
  ...typography.large,
  color: colors.text,
  textTransform: 'capitalize',
} as const;
const headerLabel = {...cellLabel, ...typography.subheading};
const selectedCell = {
  backgroundColor: colors.action,
  borderRadius: radii.control,
};
const selectedLabel = {color: colors.onAction};
const headerButton = {
  minWidth: sizes.touchTarget,
  minHeight: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

// The keys are react-native-ui-datepicker's element names.
const styles = StyleSheet.create({
  day_label: cellLabel,
  month_label: cellLabel,
  year_label: cellLabel,
  month_selector: headerButton,
  year_selector: headerButton,
  month_selector_label: headerLabel,
  year_selector_label: headerLabel,
  button_prev: headerButton,
  button_next: headerButton,
  weekday_label: typography.caption,
  disabled_label: {color: colors.border},
  today: {
    borderWidth: 1,
    borderColor: colors.action,
    borderRadius: radii.control,
  },
  selected: selectedCell,
  selected_label: selectedLabel,
  selected_month: selectedCell,
  selected_month_label: selectedLabel,
  selected_year: selectedCell,
  selected_year_label: selectedLabel,
  range_fill: {backgroundColor: colors.actionTint},
  range_middle: {backgroundColor: 'transparent'},
  range_middle_label: {color: colors.text},
  range_start_label: selectedLabel,
  range_end_label: selectedLabel,
});
