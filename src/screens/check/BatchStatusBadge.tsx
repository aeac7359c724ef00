import {useTranslation} from 'react-i18next';
import type {BatchStatus} from '../../../domain/api/statements';
import {Badge} from '../../components/Badge';
import type {Tone} from '../../styles/theme';

const STATUS_TONES: Record<BatchStatus, Tone> = {
  preview: 'warning',
  applied: 'success',
  discarded: 'neutral',
};

export const BatchStatusBadge = ({status}: {status: BatchStatus}) => {
  const {t} = useTranslation();
  return (
    <Badge tone={STATUS_TONES[status]} label={t(`check.statuses.${status}`)} />
  );
};
