import { alarm, haptics } from './alarm';
import { battery } from './battery';
import { camera } from './camera';
import { DatePicker } from './datePicker';
import { compass, location } from './location';
import { AreaMapCanvas, MapCanvas } from './map';
import { network } from './network';
import { notifications } from './notifications';
import { photos } from './photos';
import { speech } from './speech';
import { secrets, storage } from './storage';
import { browser, screen, system } from './system';

/**
 * All that the app asks of the phone. Tests and the preview hand in an object of this shape.
 *
 * @typedef {object} Device
 * @property {typeof alarm} alarm Sound and vibration that pass a muted phone
 * @property {typeof AreaMapCanvas} AreaMapCanvas Null in a build that has no map
 * @property {typeof battery} battery
 * @property {typeof browser} browser
 * @property {typeof camera} camera Its permission, and the QR viewfinder
 * @property {typeof compass} compass
 * @property {typeof DatePicker} DatePicker
 * @property {typeof haptics} haptics
 * @property {typeof location} location Its permissions, and fixes on and off screen
 * @property {typeof MapCanvas} MapCanvas Null in a build that has no map
 * @property {typeof network} network
 * @property {typeof notifications} notifications Local ones only
 * @property {typeof photos} photos
 * @property {typeof screen} screen Whether the app is in view
 * @property {typeof secrets} secrets The secure store
 * @property {typeof speech} speech
 * @property {typeof storage} storage JSON on the disk
 * @property {typeof system} system The clock, ids, calls, links and preferences
 */

/** @type {Device} */
export const device = {
  alarm,
  AreaMapCanvas,
  battery,
  browser,
  camera,
  compass,
  DatePicker,
  haptics,
  location,
  MapCanvas,
  network,
  notifications,
  photos,
  screen,
  secrets,
  speech,
  storage,
  system,
};
