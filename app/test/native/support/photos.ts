// Stands in for the camera, the picker and the manipulator. Like them, it leaves each picture as a file in the cache.
import { randomUUID } from 'node:crypto';
import { Paths } from './file-system';
import { hardware } from './hardware';

// A native module can be loaded only once, however often the app is launched.
const sharp = (globalThis.sharp ??= require('sharp'));

async function save(image) {
  Paths.cache.create({ intermediates: true });
  const path = `${Paths.cache.path}/${randomUUID()}.jpg`;
  const { width, height } = await image.toFile(path);
  return { uri: `file://${path}`, width, height };
}

const shoot = () => save(sharp({ create: { width: 2000, height: 1500, channels: 3, background: '#47633f' } }));

export const picker = {
  launchImageLibraryAsync: async () =>
    hardware.choosesPhoto ? { canceled: false, assets: [await shoot()] } : { canceled: true, assets: null },
};

export const camera = {
  Camera: { requestCameraPermissionsAsync: async () => (hardware.cameraPrompts++, { granted: hardware.allowsCamera }) },
  CameraView({ ref, onCameraReady }) {
    const { useEffect, useImperativeHandle } = require('react');
    useImperativeHandle(ref, () => ({ takePictureAsync: shoot }));
    useEffect(() => onCameraReady());
    return null;
  },
};

function manipulate(uri) {
  const image = sharp(uri.replace('file://', ''));
  const context = {
    resize: (size) => (image.resize(size), context),
    renderAsync: async () => ({ ...(await image.metadata()), saveAsync: () => save(image), release() {} }),
    release() {},
  };
  return context;
}

export const manipulator = { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
