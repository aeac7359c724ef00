import {useTranslation} from 'react-i18next';
import type {Batch} from '../../../../domain/api/statements';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useAppNavigation} from '../../../routes/stack';
import {useFormat} from '../../../shared/hooks/useFormat';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {ROUTES} from '../../../shared/utils/routes';

export const BatchDetailsCard = ({batch}: {batch: Batch}) => {
  const {t} = useTranslation();
  const {formatDate, formatDateTime, formatNumber} = useFormat();
  const navigation = useAppNavigation();
  const events = [
    {name: 'imported', author: batch.createdByName, time: batch.createdAt},
    {name: 'applied', author: batch.appliedByName, time: batch.appliedAt},
    {
      name: batch.appliedAt ? 'undone' : 'discarded',
      author: batch.discardedByName,
      time: batch.discardedAt,
    },
  ] as const;

  return (
    <Card title={t('check.details.title')}>
      <RowGroup>
        <DetailRow
          label={t('registry.agreements.one')}
          value={batch.agreementName}
        />
        <DetailRow
          label={t('check.details.file')}
          value={joinDetails(
            batch.fileName,
            batch.rowCount > 0 && t('counts.lines', {count: batch.rowCount}),
          )}
        />
        {batch.appliedAt !== null && batch.paidOn !== null && (
          <DetailRow
            label={t('check.roles.paidOn')}
            value={
              batch.datedRowCount === batch.rowCount
                ? t('check.review.datesFromFile')
                : formatDate(batch.paidOn)
            }
          />
        )}
        {events.map(({name, author, time}) =>
          time === null ? null : (
            <DetailRow
              key={name}
              label={t(`check.details.${name}`)}
              value={joinDetails(author, formatDateTime(time))}
            />
          ),
        )}
        {batch.skippedRowCount > 0 && (
          <ListRow
            title={t('check.skipped.title')}
            subtitle={t('check.skipped.hint')}
            trailing={
              <AppText variant="label">
                {formatNumber(batch.skippedRowCount)}
              </AppText>
            }
            onPress={() =>
              navigation.push(ROUTES.SkippedRows, {batchId: batch.id})
            }
          />
        )}
      </RowGroup>
    </Card>
  );
};
