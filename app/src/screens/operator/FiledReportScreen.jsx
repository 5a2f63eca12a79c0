import { useTranslation } from 'react-i18next';

import { ReportCard } from '../../components/operator/ReportCard';
import { OutdatedNotice } from '../../components/ui/OutdatedNotice';
import { QueryStatusScreen } from '../../components/ui/QueryStatusScreen';
import { Screen } from '../../components/ui/Screen';
import { useReport } from '../../queries/reports';

export function FiledReportScreen({ route }) {
  const { t } = useTranslation();
  const query = useReport(route.params.id);
  if (!query.data) return <QueryStatusScreen title={t('reports.report')} query={query} />;
  return (
    <Screen title={t('reports.report')} onRefresh={query.refetch}>
      <OutdatedNotice query={query} />
      <ReportCard report={query.data} />
    </Screen>
  );
}
