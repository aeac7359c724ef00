import CalendarIcon from 'lucide-react-native/icons/calendar';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../shared/hooks/useFormat';
import {useIsCompact} from '../../shared/hooks/useIsCompact';
import {useReportQuery} from '../../shared/hooks/useReportQuery';
import {periodSelected} from '../../shared/redux/filtersSlice';
import {useAppDispatch} from '../../shared/redux/hooks';
import {layout} from '../../styles/layout';
import {useOverlay} from '../overlay/OverlayProvider';
import {CompanyFilter} from './CompanyFilter';
import {FilterChip, type ChipAppearance} from './FilterChip';
import {PeriodSheet} from './PeriodSheet';

/** The period and company selectors that feed useReportQuery. */
export const ReportFilters = ({appearance}: {appearance?: ChipAppearance}) => {
  const {t} = useTranslation();
  const {formatPeriod} = useFormat();
  const dispatch = useAppDispatch();
  const openOverlay = useOverlay();
  const isCompact = useIsCompact();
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
    <View style={layout.wrappingRow}>
      <FilterChip
        icon={isCompact ? undefined : CalendarIcon}
        label={formatPeriod(period)}
        appearance={appearance}
        onPress={openPeriodSheet}
      />
      <View style={styles.company}>
        <CompanyFilter
          placeholder={isCompact ? undefined : t('registry.companies.all')}
          appearance={appearance}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // A long company name is truncated. Below this basis the chip wraps onto its own line.
  company: {flexDirection: 'row', flexGrow: 1, flexBasis: 130},
});
