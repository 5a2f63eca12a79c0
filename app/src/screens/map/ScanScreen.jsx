import { readLockerCode } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { ScannerView } from '../unlock/ScannerView';

const anyDoorRefusal = (text) => (readLockerCode(text) ? null : { code: 'not_a_door_code' });

export function ScanScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ScannerView
      title={t('map.scan')}
      lead={t('scanner.anyDoor')}
      submitLabel={t('common.continue')}
      refusalOf={anyDoorRefusal}
      onPass={(code) => navigation.replace('Door', { code })}
    />
  );
}
