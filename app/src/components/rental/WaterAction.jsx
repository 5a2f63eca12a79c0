import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHelpStatus } from '../../hooks/useHelpStatus';
import { useRental, useServices } from '../../stores/services';
import { hasUnansweredEmergency } from '../../tracking/emergency';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { EmergencyCallButton, HelpSheet } from './HelpSheet';
import { ReturnButton } from './ReturnButton';

export function WaterAction({ booking, emergency }) {
  const { t } = useTranslation();
  const { tracker } = useServices();
  const needsAnswer = useRental(hasUnansweredEmergency);
  const status = useHelpStatus(booking);
  const [showsHelp, setShowsHelp] = useState(false);

  function askForHelp() {
    tracker.help.ask();
    setShowsHelp(true);
  }

  const helpButton = (
    <Button
      grow={Boolean(emergency)}
      variant="dangerSoft"
      icon="lifebuoy"
      label={t('help.title')}
      onPress={() => setShowsHelp(true)}
    />
  );

  return (
    <>
      {emergency && (
        <Row noWrap>
          <EmergencyCallButton grow booking={booking} />
          {status ? (
            helpButton
          ) : (
            <Button
              grow
              variant="dangerSoft"
              label={t('help.cannotGetBack')}
              onPress={askForHelp}
            />
          )}
        </Row>
      )}
      <Row noWrap>
        {!emergency && helpButton}
        {needsAnswer ? (
          <Button grow label={t('water.headingBack')} onPress={tracker.headBack} />
        ) : (
          <ReturnButton grow booking={booking} />
        )}
      </Row>
      {showsHelp && <HelpSheet booking={booking} onClose={() => setShowsHelp(false)} />}
    </>
  );
}
