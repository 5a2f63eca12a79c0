import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListItem } from '../../components/ui/ListItem';
import { PageTitle } from '../../components/ui/PageTitle';
import { Screen } from '../../components/ui/Screen';

const REASONS = {
  location: 'map-marker-outline',
  background: 'cellphone-lock',
  notifications: 'bell-ring-outline',
  camera: 'qrcode-scan',
};

export function PermissionsView({ title, onContinue }) {
  const { t } = useTranslation();
  return (
    <Screen title={title} footer={<Button label={t('common.continue')} onPress={onContinue} />}>
      <PageTitle title={t('permissions.title')} lead={t('permissions.lead')} />
      <Card>
        {Object.entries(REASONS).map(([name, icon]) => (
          <ListItem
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
