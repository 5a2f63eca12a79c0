import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CallButton } from '../CallButton';
import { Chip } from '../Chip';
import { FieldError } from '../FieldError';
import { Notice } from '../Notice';
import { Row } from '../Row';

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
        <Notice tone="red" body={t('report.notForEmergencies')}>
          <CallButton number={emergencyPhone} />
        </Notice>
      )}
    </>
  );
}
