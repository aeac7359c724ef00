import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {GuideListItem} from '../../../../domain/api/lists';
import {Checkbox} from '../../../components/Checkbox';
import {Notice} from '../../../components/Notice';
import {RecordRow} from '../../../components/RecordRow';
import {useAppNavigation} from '../../../routes/stack';
import {useFormat} from '../../../shared/hooks/useFormat';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {ROUTES} from '../../../shared/utils/routes';
import {spacing} from '../../../styles/theme';
import {OverdueLabel} from '../OverdueLabel';
import {StatusBadge} from '../StatusBadge';
import type {DraftSelection} from './useDraftSelection';

/** A longer guide number would leave no room for the agreement, so it gets its own line. */
const MAX_INLINE_NUMBER_LENGTH = 9;

interface GuideRowProps {
  guide: GuideListItem;
  /** Present only while the user selects drafts. */
  selection?: DraftSelection;
}

export const GuideRow = memo(({guide, selection}: GuideRowProps) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatShortDate} = useFormat();
  const openGuide = () =>
    navigation.navigate(ROUTES.GuideDetail, {guideId: guide.id});
  const isNumberInline = guide.number.length <= MAX_INLINE_NUMBER_LENGTH;
  const rowProps = {
    title: guide.patientName,
    subtitle: isNumberInline ? undefined : guide.number,
    details: joinDetails(isNumberInline && guide.number, guide.agreementName),
    dateText: formatShortDate(guide.serviceDate),
    amount: guide.amount,
  };

  if (selection) {
    const failure = selection.failures[guide.id];
    return (
      <>
        <Checkbox
          isChecked={selection.isSelected(guide.id)}
          onChange={isChecked => selection.setSelected(guide.id, isChecked)}>
          <RecordRow {...rowProps} />
        </Checkbox>
        {failure !== undefined && (
          <View style={styles.failure}>
            <Notice
              message={failure}
              action={{label: t('guides.selection.open'), onPress: openGuide}}
            />
          </View>
        )}
      </>
    );
  }
  return (
    <RecordRow
      {...rowProps}
      status={
        <>
          {guide.overdue && guide.dueDate !== null && (
            <OverdueLabel dueDate={guide.dueDate} openTotal={guide.openTotal} />
          )}
          <StatusBadge status={guide.status} />
        </>
      }
      onPress={openGuide}
    />
  );
});

const styles = StyleSheet.create({
  failure: {paddingBottom: spacing.md},
});
