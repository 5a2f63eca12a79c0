import { useState } from 'react';

import { useSlots } from '../queries/lockers';

/**
 * A locker's free slots and the one that is chosen. Only "Start now" is ever chosen for the renter,
 * and a pick that stops being free is never swapped for another.
 */
export function useSlotChoice(locker, firstHours = 1) {
  const [hours, setHours] = useState(firstHours);
  // Null while the renter wants to start now.
  const [pickedDate, setPickedDate] = useState(null);
  const [pickedStart, setPickedStart] = useState(null);

  const query = useSlots(locker, hours);
  const { days = [], startNow } = query.data ?? {};
  const day = days.find(({ date }) => date === pickedDate) ?? days[0];
  const isNow = pickedDate === null && Boolean(startNow);
  const slot = isNow
    ? { ...startNow, isNow }
    : day?.slots.find(({ startAt }) => startAt === pickedStart);

  function pickDate(date) {
    setPickedDate(date);
    setPickedStart(null);
  }

  function pickStart(startAt) {
    setPickedDate(day.date);
    setPickedStart(startAt);
  }

  return { query, days, day, hours, slot, isNow, pickDate, pickStart, pickHours: setHours };
}
