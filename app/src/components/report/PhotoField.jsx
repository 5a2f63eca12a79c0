import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/usePermissions';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { SettingsButton } from '../SettingsButton';
import { ReportPhoto } from './ReportPhoto';

export function PhotoField({ control }) {
  const { t } = useTranslation();
  const { device, serverData } = useServices();
  const { field } = useController({ control, name: 'photo' });
  const hasCamera = usePermissions()?.camera === 'granted';

  const add = useMutation({
    async mutationFn(source) {
      if (source === 'library') return device.photos.pick();
      await device.camera.ask();
      await serverData.refetch('permissions');
      return device.photos.take();
    },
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
          fills
          variant="outline"
          icon="camera-outline"
          label={t('report.takePhoto')}
          onPress={() => add.mutate('camera')}
        />
        <Button
          fills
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
