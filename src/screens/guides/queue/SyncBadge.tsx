import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import type {QueueEntry} from '../../../shared/redux/queueSlice';

export const SyncBadge = ({entry}: {entry: QueueEntry}) => {
  const {t} = useTranslation();
  return entry.error ? (
    <Badge tone="danger" label={t('offline.needsAttention')} />
  ) : (
    <Badge tone="warning" label={t('offline.waiting')} />
  );
};
