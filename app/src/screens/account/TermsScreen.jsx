import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Notice } from '../../components/ui/Notice';
import { QueryStatusScreen } from '../../components/ui/QueryStatusScreen';
import { Screen } from '../../components/ui/Screen';
import { Typography } from '../../components/ui/Typography';
import { useAcceptTerms, useProfile } from '../../queries/profile';
import { useTerms } from '../../queries/terms';
import { useServices } from '../../stores/services';

export function TermsScreen({ navigation }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { data: profile } = useProfile();
  const query = useTerms();
  const accept = useAcceptTerms({ onSuccess: navigation.goBack, onError: () => query.refetch() });

  const terms = query.data;
  if (!terms) return <QueryStatusScreen title={t('terms.title')} query={query} />;

  const isNew = profile?.registered && profile.termsVersion !== terms.version;
  const footer = isNew && (
    <>
      <ErrorNotice error={accept.error} />
      <Button
        label={t('terms.accept')}
        busy={accept.isPending}
        onPress={() => accept.mutate(terms.version)}
      />
    </>
  );
  return (
    <Screen title={t('terms.title')} footer={footer}>
      {isNew && (
        <Notice
          tone="info"
          icon="information-outline"
          title={t('terms.changed')}
          body={t('terms.changedDetail')}
        />
      )}
      {terms.url && (
        <Button
          variant="outline"
          icon="open-in-new"
          label={t('terms.online')}
          onPress={() => device.browser.open(terms.url)}
        />
      )}
      <Card title={t('terms.version', terms)}>
        {terms.text.split(/\n\s*\n/).map((paragraph, index) => (
          <Typography key={index}>{paragraph}</Typography>
        ))}
      </Card>
    </Screen>
  );
}
