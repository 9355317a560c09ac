import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { createImageEncoder } from '../imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));

const encoder = createImageEncoder();
const encodeSource = () => encoder.encodeImage('file:///a.heic', { maxEdge: 2048, quality: 0.8 });

function mockSource(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///a.jpg', width, height })),
  };
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValueOnce(context);
  return { image, context };
}

test.each([
  ['48-megapixel photo', 8064, 6048, { width: 2048 }],
  ['portrait photo', 3024, 4032, { height: 2048 }],
  ['panorama', 16000, 1800, { width: 2048 }],
])('a %s is resized by its longest edge alone', async (_name, width, height, expected) => {
  const { context } = mockSource(width, height);
  await encodeSource();
  expect(context.resize.mock.calls).toEqual([[expected]]);
});

test('a small image is re-encoded without being enlarged', async () => {
  const { context, image } = mockSource(40, 30);
  await encodeSource();
  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('a PNG keeps its transparency on Android, where JPEG would turn it black', async () => {
  const { image } = mockSource(40, 30);
  await encoder.encodeImage('file:///a.PNG', { maxEdge: 2048, quality: 0.8 });
  const format = Platform.OS === 'android' ? 'webp' : 'jpeg';
  expect(image.saveAsync).toHaveBeenCalledWith({ format, compress: 0.8 });
});

test('native memory is released when saving fails', async () => {
  const { context, image } = mockSource(40, 30);
  image.saveAsync.mockRejectedValue(new Error('Disk full'));
  await expect(encodeSource()).rejects.toThrow('Disk full');
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

test('a second image is decoded only after the first is released', async () => {
  const [first, second] = [mockSource(40, 30), mockSource(40, 30)];
  await Promise.all([encodeSource(), encodeSource()]);
  expect(second.context.renderAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
    first.context.release.mock.invocationCallOrder[0],
  );
});
