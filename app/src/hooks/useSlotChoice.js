import { useState } from 'react';

import { useSlots } from '../queries/lockers';

/**
 * A locker's free slots and the one that is chosen. That is "Start now", or the day's first,
 * until the renter picks one. A pick that stops being free is never swapped for another.
 */
export function useSlotChoice(locker, firstHours = 1) {
  const [hours, setHours] = useState(firstHours);
  const [pickedDate, setPickedDate] = useState(null);
  const [pickedKey, setPickedKey] = useState(null);

  const query = useSlots(locker, hours);

  const days = (query.data?.days ?? []).map(({ date, slots }, index) => {
    const startNow = index === 0 && query.data.startNow;
    const later = slots.map((slot) => ({ ...slot, key: slot.startAt }));
    return { date, slots: startNow ? [{ ...startNow, key: 'now', isNow: true }, ...later] : later };
  });
  const day =
    days.find(({ date }) => date === pickedDate) ??
    days.find(({ slots }) => slots.length > 0) ??
    days[0];
  const slot = pickedKey ? day?.slots.find(({ key }) => key === pickedKey) : day?.slots[0];

  function pickDate(date) {
    setPickedDate(date);
    setPickedKey(null);
  }

  return { query, days, day, hours, slot, pickDate, pickHours: setHours, pickSlot: setPickedKey };
}
