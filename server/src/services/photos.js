import sharp from 'sharp';

import { Refusal } from '../utils/Refusal.js';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXELS = 50_000_000;
const MAX_SIDE = 1600;

/** A new JPEG of the picture alone: sharp writes no metadata, so no GPS position survives. */
export async function cleanPhoto(base64) {
  try {
    const image = sharp(Buffer.from(base64, 'base64'), { limitInputPixels: MAX_PIXELS });
    const { format } = await image.metadata();
    if (!FORMATS.includes(format)) throw new Error(`Not a photo: ${format}`);
    return await image
      .autoOrient()
      .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer();
  } catch {
    throw new Refusal('photo_unreadable');
  }
}
