import {useTranslation} from 'react-i18next';
import type {Guide} from '../../../../domain/api/guides';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {RowGroup} from '../../../components/RowGroup';
import {useFormat} from '../../../shared/hooks/useFormat';

type GuideDetails = Partial<
  Pick<
    Guide,
    'number' | 'payerNumber' | 'patientCard' | 'companyName' | 'submittedOn'
  >
>;

export const DetailsCard = ({guide}: {guide: GuideDetails}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const details = [
    {label: t('guides.fields.number'), value: guide.number},
    {label: t('guides.fields.payerNumber'), value: guide.payerNumber},
    {label: t('guides.fields.patientCard'), value: guide.patientCard},
    {label: t('registry.companies.one'), value: guide.companyName},
    {
      label: t('guides.fields.submittedOn'),
      value: guide.submittedOn && formatDate(guide.submittedOn),
    },
  ];
  return (
    <Card title={t('guideDetail.details')}>
      <RowGroup>
        {details.map(({label, value}) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </RowGroup>
    </Card>
  );
};
