import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ImageSize } from '../services/deviceInterfaces';
import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** The picker returns a photo without its size, and the manipulator decodes it to `size`. */
function mockPickedPhoto(size: ImageSize = { width: 4032, height: 3024 }) {
  const image = { ...size, saveAsync: jest.fn(), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/photo.heic', width: 0, height: 0 }],
  });
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { image, context };
}

it.each([
  [{ width: 4032, height: 3024 }, { width: 1600 }],
  [{ width: 3024, height: 4032 }, { height: 1600 }],
])('resizes a photo of %j to %j', async (size, expectedSize) => {
  const { context } = mockPickedPhoto(size);

  await imagePicker.pickImage();

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small photo', async () => {
  const { context } = mockPickedPhoto({ width: 800, height: 600 });

  await imagePicker.pickImage();

  expect(context.resize).not.toHaveBeenCalled();
});

it('saves the photo as a JPEG', async () => {
  const { image } = mockPickedPhoto();

  await imagePicker.pickImage();

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('releases the context and both bitmaps', async () => {
  const { image, context } = mockPickedPhoto();

  await imagePicker.pickImage();

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});

it('returns null when the member cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage()).toBeNull();
});
