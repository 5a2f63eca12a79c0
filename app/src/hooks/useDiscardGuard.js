import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../stores/services';

/** Asks before a changed form is left, and leaves by itself once the form `isSaved`. */
export function useDiscardGuard({ control, isSaved, onDiscard }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });

  // Not with a sheet: one that opens while leaving is held back can freeze iOS.
  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    device.system.confirm({
      title: t('discard.title'),
      body: t('discard.body'),
      cancelLabel: t('discard.stay'),
      confirmLabel: t('discard.leave'),
      onConfirm() {
        onDiscard?.();
        navigation.dispatch(data.action);
      },
    });
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
}
