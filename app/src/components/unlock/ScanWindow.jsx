import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAskForCamera, usePermissions } from '../../queries/device';
import { useServices } from '../../stores/services';
import { colors, radius, space } from '../../theme';
import { SettingsButton } from '../permissions/SettingsButton';
import { Notice } from '../ui/Notice';
import { RoundButton } from '../ui/RoundButton';

export function ScanWindow({ onScan }) {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().device.camera;
  const access = usePermissions()?.camera;
  const [torch, setTorch] = useState(false);

  const { mutate: askForCamera, isIdle, isPending } = useAskForCamera();
  useEffect(() => {
    if (access === 'askable' && isIdle) askForCamera();
  }, [access, askForCamera, isIdle]);

  const isAsking = access === 'askable' && (isIdle || isPending);
  if (access && access !== 'granted' && !isAsking) {
    return (
      <Notice icon="camera-off-outline" body={t('permissions.cameraOff')}>
        <SettingsButton />
      </Notice>
    );
  }
  return (
    <View style={styles.window}>
      {access === 'granted' && <Viewfinder torch={torch} onScan={onScan} />}
      <View style={styles.target} />
      <View style={styles.torch}>
        <RoundButton
          icon={torch ? 'flashlight-off' : 'flashlight'}
          label={t(torch ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    aspectRatio: 0.85,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.primaryDark,
  },
  target: {
    width: '64%',
    aspectRatio: 1,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.textOnPrimary,
    pointerEvents: 'none',
  },
  torch: { position: 'absolute', top: space.md, right: space.md },
});
