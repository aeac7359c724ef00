import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {QueryStatus} from '../../../components/states/QueryStatus';
import {useGetGuideQuery} from '../../../network/guidesApi';
import type {ScreenProps} from '../../../routes/stack';
import {getOnlyValue} from '../../../shared/hooks/useRegistryOptions';
import {selectCompanyId} from '../../../shared/redux/filtersSlice';
import {useAppSelector} from '../../../shared/redux/hooks';
import {selectQueuedDraft} from '../../../shared/redux/queueSlice';
import {useSelectableOptions} from '../../registry/useSelectableOptions';
import {GuideForm} from './GuideForm';

export const GuideEditScreen = ({route}: ScreenProps<'GuideEdit'>) => {
  const {guideId, prefill, photo} = route.params;
  const {t} = useTranslation();
  const companyId = useAppSelector(selectCompanyId);
  const doctorId = getOnlyValue(useSelectableOptions('doctors', null));
  // Read once, so that the form stays mounted when the draft syncs in the background.
  const [queuedDraft] = useState(
    useAppSelector(state => selectQueuedDraft(state, guideId)),
  );
  const query = useGetGuideQuery(guideId && !queuedDraft ? guideId : skipToken);

  if (queuedDraft) {
    return <GuideForm queuedDraft={queuedDraft} />;
  }
  if (guideId && !query.currentData) {
    return (
      <Screen title={t('guideEdit.editTitle')}>
        <ScrollContent>
          <QueryStatus query={query} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <GuideForm
      guide={query.currentData}
      prefill={{
        companyId,
        doctorId,
        attachmentId: photo?.attachment.id,
        ...prefill,
      }}
      photo={photo}
    />
  );
};
