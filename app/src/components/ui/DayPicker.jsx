import { dateText } from '@paddlehatch/rules';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../stores/services';
import { PeriodStepper } from './PeriodStepper';

/** Its dates are YYYY-MM-DD. */
export function DayPicker({ value, onChange }) {
  const { i18n } = useTranslation();
  const { DatePicker } = useServices().device;
  const [isOpen, setIsOpen] = useState(false);

  function pick(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PeriodStepper
        label={dateText(value, i18n.language)}
        onStep={(days) => pick(lightFormat(addDays(parseISO(value), days), 'yyyy-MM-dd'))}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <DatePicker value={value} onPick={pick} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
