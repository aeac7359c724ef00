import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {GuideSummary} from '../../../../domain/api/guides';
import type {LineGroup} from '../../../../domain/api/statements';
import {AppText} from '../../../components/AppText';
import {Sheet} from '../../../components/overlay/Sheet';
import {RecordRow} from '../../../components/RecordRow';
import {RowGroup} from '../../../components/RowGroup';
import {SearchField} from '../../../components/SearchField';
import {QueryStatus} from '../../../components/states/QueryStatus';
import {useAsyncPress} from '../../../components/useAsyncPress';
import {useListGuidesInfiniteQuery} from '../../../network/listsApi';
import {useDebouncedValue} from '../../../shared/hooks/useDebouncedValue';
import {useFormat} from '../../../shared/hooks/useFormat';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {colors} from '../../../styles/theme';
import {StatusBadge} from '../../guides/StatusBadge';
import {useLineText} from './useLineText';

const GuideOption = ({
  guide,
  onSelect,
}: {
  guide: GuideSummary;
  onSelect: () => Promise<void>;
}) => {
  const {formatShortDate} = useFormat();
  const {handlePress} = useAsyncPress(onSelect);
  return (
    <RecordRow
      title={guide.patientName}
      details={guide.number}
      dateText={formatShortDate(guide.serviceDate)}
      amount={guide.openTotal}
      status={<StatusBadge status={guide.status} />}
      onPress={handlePress}
    />
  );
};

interface LinkGuideSheetProps {
  agreementId: string;
  group: LineGroup;
  onLink: (guideId: string) => Promise<void>;
  onClose: () => void;
}

/** Lists the agreement's open guides, or any of its guides that match a search. */
export const LinkGuideSheet = ({
  agreementId,
  group,
  onLink,
  onClose,
}: LinkGuideSheetProps) => {
  const {t} = useTranslation();
  const {getGroupTitle, describeGroup} = useLineText();
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const query = useListGuidesInfiniteQuery(
    q ? {agreementId, q, total: 'optional'} : {agreementId, basis: 'open'},
  );
  const guides = query.currentData?.pages[0].items;

  const linkGuide = async (guideId: string) => {
    await onLink(guideId);
    onClose();
  };

  return (
    <Sheet
      title={t('check.linking.title')}
      subtitle={joinDetails(getGroupTitle(group), describeGroup(group))}
      header={
        <SearchField
          value={searchText}
          placeholder={t('check.linking.search')}
          onChange={setSearchText}
        />
      }
      onClose={onClose}>
      <QueryStatus query={query} />
      <RowGroup>
        {guides?.map(guide => (
          <GuideOption
            key={guide.id}
            guide={guide}
            onSelect={() => linkGuide(guide.id)}
          />
        ))}
      </RowGroup>
      {guides?.length === 0 && (
        <AppText align="center" color={colors.textSecondary}>
          {t(q ? 'common.noMatches' : 'common.noOptions')}
        </AppText>
      )}
    </Sheet>
  );
};
