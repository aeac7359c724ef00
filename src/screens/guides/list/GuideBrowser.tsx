import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Send from 'lucide-react-native/icons/send';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {GuideFilter} from '../../../../domain/api/lists';
import {AppText} from '../../../components/AppText';
import {Checkbox} from '../../../components/Checkbox';
import {FloatingButton} from '../../../components/FloatingButton';
import {PagedList} from '../../../components/layout/PagedList';
import {Screen} from '../../../components/layout/Screen';
import {ListSummary} from '../../../components/ListSummary';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {EmptyState} from '../../../components/states/EmptyState';
import {TextButton} from '../../../components/TextButton';
import {useDebouncedValue} from '../../../shared/hooks/useDebouncedValue';
import {useListFilter} from '../../../shared/hooks/useListFilter';
import {useAppSelector} from '../../../shared/redux/hooks';
import {selectOrganizationQueue} from '../../../shared/redux/queueSlice';
import {spacing} from '../../../styles/theme';
import {QueueCards} from '../queue/QueueCards';
import {useAddGuide} from '../useAddGuide';
import {useOnlineAction} from '../useOnlineAction';
import {GuideRow} from './GuideRow';
import {GuideToolbar} from './GuideToolbar';
import {SubmitDraftsSheet} from './SubmitDraftsSheet';
import {useDraftSelection} from './useDraftSelection';
import {useGuideList} from './useGuideList';

interface GuideBrowserProps {
  title: string;
  isRoot?: boolean;
  initialFilter: GuideFilter;
}

/** The searchable, filterable guide list: the Guides tab, and the list behind a dashboard figure. */
export const GuideBrowser = ({
  title,
  isRoot,
  initialFilter,
}: GuideBrowserProps) => {
  const {t} = useTranslation();
  const addGuide = useAddGuide();
  const openOverlay = useOverlay();
  const requireConnection = useOnlineAction();
  const selection = useDraftSelection();
  const {isSelecting, setSelectedIds, finishSelection} = selection;
  const hasQueue = useAppSelector(selectOrganizationQueue).length > 0;
  const showsQueue = isRoot && hasQueue && !isSelecting;

  const [searchText, setSearchText] = useState('');
  const [filter, updateFilter] = useListFilter(initialFilter);
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const status = isSelecting ? 'draft' : filter.status;
  const {query, isLocalSearch} = useGuideList({...filter, q, status});
  const guides = query.currentData?.pages.flatMap(page => page.items) ?? [];
  const selectedDrafts = guides.filter(guide => selection.isSelected(guide.id));

  const openSubmitSheet = () =>
    openOverlay(close => (
      <SubmitDraftsSheet
        drafts={selectedDrafts}
        onSubmitted={finishSelection}
        onClose={close}
      />
    ));

  const renderEmptyState = () => {
    if (isSelecting) {
      return (
        <EmptyState
          icon={FileText}
          title={t('guides.selection.emptyTitle')}
          message={t('guides.selection.emptyMessage')}
        />
      );
    }
    if (q !== undefined || Object.values(filter).some(Boolean)) {
      return (
        <EmptyState
          icon={SearchX}
          title={t('guides.noMatchesTitle')}
          message={t('guides.noMatchesMessage')}
        />
      );
    }
    return showsQueue ? null : (
      <EmptyState
        icon={FileText}
        title={t('guides.emptyTitle')}
        message={t('guides.emptyMessage')}
      />
    );
  };

  const modeButton = isSelecting ? (
    <TextButton label={t('common.cancel')} onPress={finishSelection} />
  ) : (
    <TextButton
      label={t('guides.selection.start')}
      onPress={requireConnection(() => setSelectedIds([]))}
    />
  );
  const header = (
    <>
      {showsQueue && <QueueCards searchText={searchText} />}
      {isLocalSearch ? (
        <AppText variant="caption">{t('offline.localSearch')}</AppText>
      ) : (
        <ListSummary
          total={query.currentData?.pages[0].total}
          unit="guides"
          basis={filter.basis ?? 'billed'}
        />
      )}
      {isSelecting && guides.length > 0 && (
        <View style={styles.selectAll}>
          <Checkbox
            isChecked={selectedDrafts.length === guides.length}
            onChange={isChecked =>
              setSelectedIds(isChecked ? guides.map(guide => guide.id) : [])
            }>
            <AppText variant="label">
              {query.hasNextPage
                ? t('guides.selection.selectFirst', {total: guides.length})
                : t('guides.selection.selectAll')}
            </AppText>
          </Checkbox>
        </View>
      )}
    </>
  );

  return (
    <Screen
      title={isSelecting ? t('guides.selection.title') : title}
      isRoot={isRoot}
      actions={isRoot && modeButton}
      toolbar={
        <GuideToolbar
          searchText={searchText}
          filter={filter}
          hasStatusFilter={!isSelecting}
          onSearchChange={setSearchText}
          onFilterChange={updateFilter}
        />
      }>
      <PagedList
        query={query}
        renderRow={guide => (
          <GuideRow
            guide={guide}
            selection={isSelecting ? selection : undefined}
          />
        )}
        header={header}
        emptyState={renderEmptyState()}
      />
      {isRoot && !isSelecting && (
        <FloatingButton
          icon={Plus}
          label={t('guides.add')}
          onPress={addGuide}
        />
      )}
      {selectedDrafts.length > 0 && (
        <FloatingButton
          icon={Send}
          label={t('guides.selection.submit', {count: selectedDrafts.length})}
          onPress={openSubmitSheet}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  selectAll: {marginVertical: -spacing.sm, paddingHorizontal: spacing.lg},
});
