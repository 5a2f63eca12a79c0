import { alarm, haptics } from './alarm';
import { camera } from './camera';
import { location } from './location';
import { MapCanvas } from './map';
import { network } from './network';
import { notifications } from './notifications';
import { photos } from './photos';
import { secrets, storage } from './storage';
import { browser, screen, system } from './system';

/** All that the app asks of the phone. Tests and the preview hand in an object of this shape. */
export const device = {
  alarm,
  browser,
  camera,
  haptics,
  location,
  MapCanvas,
  network,
  notifications,
  photos,
  screen,
  secrets,
  storage,
  system,
};
