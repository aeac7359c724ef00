import CalendarIcon from 'lucide-react-native/icons/calendar';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../shared/hooks/useFormat';
import {useReportQuery} from '../../shared/hooks/useReportQuery';
import {periodSelected} from '../../shared/redux/filtersSlice';
import {useAppDispatch} from '../../shared/redux/hooks';
import {useOverlay} from '../overlay/OverlayProvider';
import {CompanyFilter} from './CompanyFilter';
import {FilterBar} from './FilterBar';
import {FilterChip, type ChipAppearance} from './FilterChip';
import {PeriodSheet} from './PeriodSheet';

/** The period and company selectors that feed useReportQuery. */
export const ReportFilters = ({appearance}: {appearance?: ChipAppearance}) => {
  const {t} = useTranslation();
  const {formatPeriod} = useFormat();
  const dispatch = useAppDispatch();
  const openOverlay = useOverlay();
  const period = useReportQuery();
  const openPeriodSheet = () =>
    openOverlay(close => (
      <PeriodSheet
        value={period}
        onSelect={selected => dispatch(periodSelected(selected))}
        onClose={close}
      />
    ));

  return (
    <FilterBar>
      <FilterChip
        icon={CalendarIcon}
        label={formatPeriod(period)}
        appearance={appearance}
        onPress={openPeriodSheet}
      />
      <CompanyFilter
        placeholder={t('registry.companies.all')}
        appearance={appearance}
      />
    </FilterBar>
  );
};
