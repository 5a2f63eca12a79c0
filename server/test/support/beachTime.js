/** A time such as '11:30' on the test beach's clock, on the day that a fresh world starts. */
export const at = (time) => `2027-07-10T${time}:00+02:00`;
