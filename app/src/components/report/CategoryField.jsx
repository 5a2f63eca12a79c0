import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CallButton } from '../ui/CallButton';
import { Chip } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';

export const CATEGORY_ICONS = {
  damage: 'hammer-wrench',
  missing_item: 'magnify',
  locker_fault: 'lock-alert-outline',
  safety: 'lifebuoy',
  other: 'dots-horizontal',
};

export function CategoryField({ control, categories, emergencyPhone }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'category' });

  return (
    <>
      <Row>
        {categories.map((category) => (
          <Chip
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={t(`report.categories.${category}`)}
            selected={field.value === category}
            onPress={() => field.onChange(category)}
          />
        ))}
      </Row>
      <FieldError error={fieldState.error} />
      {field.value === 'safety' && emergencyPhone && (
        <Notice tone="danger" body={t('report.notForEmergencies')}>
          <CallButton number={emergencyPhone} />
        </Notice>
      )}
    </>
  );
}
