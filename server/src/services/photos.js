import pLimit from 'p-limit';
import sharp from 'sharp';

import { Refusal } from '../utils/Refusal.js';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXELS = 13_000_000;
const MAX_SIDE = 4096;
// A camera's plain JPEG is shrunk while it is read, so it takes far less memory.
const MAX_CAMERA_PIXELS = 50_000_000;
const STORED_SIDE = 1600;

// Several at once would take the memory, and the threads that also serve other calls.
const oneAtATime = pLimit(1);
sharp.cache(false);

/** A new JPEG of the picture alone: sharp writes no metadata, so no GPS position survives. */
export async function cleanPhoto(base64) {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length === 0) refuseAsUnreadable();

  const image = sharp(bytes, { limitInputPixels: false });
  const metadata = await image.metadata().catch(refuseAsUnreadable);
  if (!FORMATS.includes(metadata.format)) refuseAsUnreadable();
  if (!fitsInMemory(metadata)) throw new Refusal('photo_too_many_pixels');

  // Turned upright after shrinking, because turning holds the whole picture in memory.
  const small = image
    .resize(STORED_SIDE, STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .autoOrient()
    .jpeg();
  return oneAtATime(() => small.toBuffer()).catch(refuseAsUnreadable);
}

function fitsInMemory({ format, width, height, depth, isProgressive }) {
  if (format === 'jpeg' && !isProgressive) return width * height <= MAX_CAMERA_PIXELS;
  const bytesPerSample = depth === 'ushort' ? 2 : 1;
  return width * height * bytesPerSample <= MAX_PIXELS && Math.max(width, height) <= MAX_SIDE;
}

function refuseAsUnreadable() {
  throw new Refusal('photo_unreadable');
}
