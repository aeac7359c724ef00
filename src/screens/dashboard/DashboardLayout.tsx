import type {ReactNode} from 'react';
import {RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ReportFilters} from '../../components/filters/ReportFilters';
import {FocusedStatusBar} from '../../components/layout/FocusedStatusBar';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {QueryStatus} from '../../components/states/QueryStatus';
import {useGetDashboardQuery} from '../../network/dashboardApi';
import {useRefresh} from '../../shared/hooks/useRefresh';
import {useReportQuery} from '../../shared/hooks/useReportQuery';
import {layout} from '../../styles/layout';
import {colors, spacing} from '../../styles/theme';
import {ReceivedHero} from './cards/ReceivedHero';
import {DashboardCards} from './DashboardCards';

const FILTER_BAR_INDEX = 1;
const CARD_OVERLAP = 40;

interface DashboardLayoutProps {
  titleBar: ReactNode;
  agreementId?: string;
}

export const DashboardLayout = ({
  titleBar,
  agreementId,
}: DashboardLayoutProps) => {
  const insets = useSafeAreaInsets();
  const result = useGetDashboardQuery(useReportQuery(agreementId));
  const refreshProps = useRefresh(result.refetch);
  // While another period loads, the previous figures stay dimmed, which keeps the scroll position.
  const figures = result.isFetching ? result.data : result.currentData;
  const isOutdated = figures !== undefined && !result.currentData;

  return (
    <View style={[layout.fill, {paddingTop: insets.top}]}>
      <FocusedStatusBar barStyle="light-content" />
      <View
        style={[StyleSheet.absoluteFill, styles.header, styles.overscroll]}
      />
      <OfflineBanner />
      <ScrollView
        stickyHeaderIndices={[FILTER_BAR_INDEX]}
        refreshControl={
          <RefreshControl {...refreshProps} tintColor={colors.onHeader} />
        }
        contentContainerStyle={styles.scrollContent}>
        <View style={styles.header}>
          <View style={[layout.column, styles.titleBar]}>{titleBar}</View>
        </View>
        <View style={styles.header}>
          <View style={[layout.column, styles.filters]}>
            <ReportFilters appearance="onHeader" />
          </View>
        </View>
        <View style={styles.body}>
          <View style={[styles.header, styles.hero]}>
            <View style={isOutdated && styles.outdated}>
              {figures?.dashboard.hasGuides && <ReceivedHero {...figures} />}
            </View>
          </View>
          <View
            style={[
              layout.column,
              layout.stack,
              styles.cards,
              isOutdated && styles.outdated,
            ]}>
            {!isOutdated && <QueryStatus query={result} />}
            {figures && <DashboardCards {...figures} />}
          </View>
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {backgroundColor: colors.header},
  // Shows behind the status bar and during a pull to refresh.
  overscroll: {bottom: '50%'},
  outdated: {opacity: 0.5, pointerEvents: 'none'},
  scrollContent: {flexGrow: 1},
  titleBar: {paddingTop: spacing.sm},
  filters: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  body: {flexGrow: 1, backgroundColor: colors.background},
  hero: {paddingTop: spacing.sm, paddingBottom: CARD_OVERLAP},
  cards: {
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
    paddingBottom: 40,
  },
});
