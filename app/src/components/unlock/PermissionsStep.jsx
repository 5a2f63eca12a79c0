import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { PageTitle } from '../PageTitle';
import { Screen } from '../Screen';

const REASONS = {
  location: 'map-marker-outline',
  background: 'cellphone-lock',
  notifications: 'bell-ring-outline',
  camera: 'qrcode-scan',
};

export function PermissionsStep({ title, onContinue }) {
  const { t } = useTranslation();
  return (
    <Screen title={title} footer={<Button label={t('common.continue')} onPress={onContinue} />}>
      <PageTitle title={t('permissions.title')} lead={t('permissions.lead')} />
      <Card>
        {Object.entries(REASONS).map(([name, icon]) => (
          <FactRow
            key={name}
            icon={icon}
            title={t(`permissions.why.${name}.title`)}
            detail={t(`permissions.why.${name}.detail`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
