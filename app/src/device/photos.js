import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

// Small enough to send over a beach's signal before the request times out.
const MAX_SIDE = 1280;

async function shrink({ canceled, assets }) {
  if (canceled) return null;
  const [{ uri, width, height }] = assets;
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE) {
    edit.resize(width > height ? { width: MAX_SIDE } : { height: MAX_SIDE });
  }
  const image = await edit.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.6, base64: true });
}

/** Each gives a JPEG as `{uri, base64}`, or null if the person backed out. */
export const photos = {
  take: async () => shrink(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })),
  pick: async () => shrink(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' })),
};
