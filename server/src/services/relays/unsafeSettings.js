// Old firmware has no separate switch for Bluetooth's RPC.
const takesBluetoothCalls = (ble) => ble?.enable !== false && (ble?.rpc?.enable ?? ble?.enable);

// docs/lockers.md gives the reason for each.
const REQUIREMENTS = {
  in_mode: (config) => config['switch:0']?.in_mode === 'detached',
  initial_state: (config) => config['switch:0']?.initial_state === 'off',
  auto_on: (config) => !config['switch:0']?.auto_on,
  input_type: ({ 'input:0': input }) => input?.type === 'switch' && input.enable !== false,
  // Pro models have no such setting.
  factory_reset: (config) => !config['input:0']?.factory_reset,
  ssl_ca: (config) => config.ws?.ssl_ca !== '*',
  access_point: (config) => !config.wifi?.ap?.enable,
  bluetooth: (config) => !takesBluetoothCalls(config.ble),
  password: (_config, deviceInfo) => deviceInfo.auth_en === true,
};

/** Names what is unsafe for a locker in the results of Shelly.GetConfig and Shelly.GetDeviceInfo. */
export function unsafeSettings({ config, deviceInfo }) {
  return Object.keys(REQUIREMENTS).filter((name) => !REQUIREMENTS[name](config, deviceInfo));
}
