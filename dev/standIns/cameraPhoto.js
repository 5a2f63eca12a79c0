import sharp from 'sharp';

/** A JPEG as a camera writes it, with the owner and the place in its metadata, in base64. */
export async function cameraPhoto({ width = 64, height = 48 } = {}) {
  const jpeg = await sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withExif({
      IFD0: { Artist: 'Ana' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 30/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  return jpeg.toString('base64');
}
