import { serverUrl } from './src/config/serverUrl';
import { device } from './src/device';
import { startApp } from './src/startApp';

startApp({ device, serverUrl });
