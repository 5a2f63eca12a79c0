import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Copy } from '../../components/Copy';
import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/Notice';
import { NotLoadedScreen } from '../../components/NotLoadedScreen';
import { Screen } from '../../components/Screen';
import { useProfile, useTerms } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';

export function TermsScreen({ navigation }) {
  const { t } = useTranslation();
  const { api, device, serverData } = useServices();
  const { data: profile } = useProfile();
  const query = useTerms();
  const accept = useMutation({
    mutationFn: api.account.acceptTerms,
    onSuccess: (accepted) => serverData.keepProfile(accepted).then(navigation.goBack),
    onError: () => query.refetch(),
  });

  const terms = query.data;
  if (!terms) return <NotLoadedScreen title={t('terms.title')} query={query} />;

  const isNew = profile?.registered && profile.termsVersion !== terms.version;
  const footer = isNew && (
    <>
      <FailureNotice error={accept.error} />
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
          tone="navy"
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
          <Copy key={index}>{paragraph}</Copy>
        ))}
      </Card>
    </Screen>
  );
}
