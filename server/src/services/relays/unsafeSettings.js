// docs/lockers.md gives the reason for each.
const REQUIREMENTS = {
  in_mode: (config) => config['switch:0']?.in_mode === 'detached',
  initial_state: (config) => config['switch:0']?.initial_state === 'off',
  auto_on: (config) => !config['switch:0']?.auto_on,
  input_type: ({ 'input:0': input }) => input?.type === 'switch' && input.enable !== false,
  factory_reset: (config) => config['input:0']?.factory_reset === false,
  ssl_ca: (config) => config.ws?.ssl_ca !== '*',
};

/** Names what is unsafe for a locker in the result of Shelly.GetConfig. */
export function unsafeSettings(config) {
  return Object.keys(REQUIREMENTS).filter((name) => !REQUIREMENTS[name](config ?? {}));
}
