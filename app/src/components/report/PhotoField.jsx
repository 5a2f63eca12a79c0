import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useChoosePhoto, usePermissions } from '../../queries/device';
import { SettingsButton } from '../permissions/SettingsButton';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { ReportPhoto } from './ReportPhoto';

export const photoInput = z.object({ base64: z.string() }).nullable();

export function PhotoField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'photo' });
  const hasCamera = usePermissions()?.camera === 'granted';

  const add = useChoosePhoto({
    onSuccess: (photo) => field.onChange(photo),
  });

  if (field.value) {
    return (
      <>
        <ReportPhoto source={{ uri: field.value.uri }} />
        <Button
          variant="quiet"
          icon="close"
          label={t('report.removePhoto')}
          onPress={() => field.onChange(null)}
        />
      </>
    );
  }

  const isCameraRefused = add.variables === 'camera' && !hasCamera;
  return (
    <>
      <Row>
        <Button
          grow
          variant="outline"
          icon="camera-outline"
          label={t('report.takePhoto')}
          onPress={() => add.mutate('camera')}
        />
        <Button
          grow
          variant="outline"
          icon="image-outline"
          label={t('report.pickPhoto')}
          onPress={() => add.mutate('library')}
        />
      </Row>
      {add.isError && (
        <Notice body={t(isCameraRefused ? 'permissions.cameraOff' : 'refusals.photo_unreadable')}>
          {isCameraRefused && <SettingsButton />}
        </Notice>
      )}
    </>
  );
}
