import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import type {Report} from '../../../domain/api/reports';
import {normalizeText} from '../../../domain/text';
import {FloatingButton} from '../../components/FloatingButton';
import type {ReportGrouping} from '../../network/reportsApi';
import {useFormat} from '../../shared/hooks/useFormat';
import {useRegistryOptions} from '../../shared/hooks/useRegistryOptions';
import {useReportQuery} from '../../shared/hooks/useReportQuery';
import {useServices} from '../../shared/services';
import {formatReportCsv} from './reportCsv';
import type {ReportRow} from './reportRows';

interface ExportButtonProps {
  report: Report<ReportRow>;
  grouping: ReportGrouping;
}

const toFileName = (title: string) =>
  `${normalizeText(title).replace(/[^a-z0-9]+/g, '-')}.csv`;

export const ExportButton = ({report, grouping}: ExportButtonProps) => {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const {decimalMark} = useFormat();
  const {from, to, companyId} = useReportQuery();
  const company = useRegistryOptions('companies').find(
    ({value}) => value === companyId,
  );

  const shareReport = () =>
    sharing.shareFile({
      name: toFileName(
        t('reports.fileTitle', {
          grouping: t(`reports.groupings.${grouping}`),
          company: company?.label ?? '',
          from,
          to,
        }),
      ),
      mimeType: 'text/csv',
      content: formatReportCsv(report, {grouping, decimalMark, t}),
    });

  return (
    <FloatingButton
      icon={Share}
      label={t('reports.export')}
      onPress={shareReport}
    />
  );
};
