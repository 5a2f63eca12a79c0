import { getBatteryLevelAsync } from 'expo-battery';

export const battery = {
  /** From 0 to 1, or null if the phone cannot tell. */
  async level() {
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : level;
  },
};
