import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/Notice';

export function JacketNotice({ party }) {
  const { t } = useTranslation();
  if (party.adults + party.children === 1) return null;
  return (
    <Notice
      icon="lifebuoy"
      body={t(party.children > 0 ? 'party.bringChildJacket' : 'party.bringJacket')}
    />
  );
}
