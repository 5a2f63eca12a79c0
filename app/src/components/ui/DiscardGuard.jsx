import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Typography } from './Typography';
import { Sheet } from './Sheet';

/** Asks before a changed form is left, and leaves by itself once the form `isSaved`. */
export function DiscardGuard({ control, isSaved, onDiscard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [heldBack, setHeldBack] = useState(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => setHeldBack(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (!heldBack) return null;
  function leave() {
    onDiscard?.();
    navigation.dispatch(heldBack);
  }

  const stay = () => setHeldBack(null);
  return (
    <Sheet title={t('discard.title')} onClose={stay}>
      <Typography>{t('discard.body')}</Typography>
      <Button label={t('discard.stay')} onPress={stay} />
      <Button variant="outline" label={t('discard.leave')} onPress={leave} />
    </Sheet>
  );
}
