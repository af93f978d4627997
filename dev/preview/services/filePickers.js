import { AppError } from '../../../src/domain/AppError';

function toPickedFile(file) {
  return { uri: URL.createObjectURL(file), name: file.name };
}

function openFileChooser({ accept = '', multiple = false } = {}) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve([...input.files].map(toPickedFile)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const documents = { pickFiles: openFileChooser };

async function choosePhoto() {
  const [file] = await openFileChooser({ accept: 'image/*' });
  return file?.uri ?? null;
}

export function createPhotoPicker(conditions) {
  async function takePhoto() {
    if (conditions.cameraDenied) {
      throw new AppError('device/camera-denied', 'Simulated denial: cameraDenied=true');
    }
    return choosePhoto();
  }

  return { canTakePhoto: () => true, takePhoto, choosePhoto, getPendingPhoto: async () => null };
}

/** Dropping a file on the window stands in for opening it from another app. */
export const incomingFiles = {
  subscribe(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    function handleDrop(event) {
      event.preventDefault();
      [...event.dataTransfer.files].map(toPickedFile).forEach((file) => listener(file));
    }
    window.addEventListener('dragover', (event) => event.preventDefault(), options);
    window.addEventListener('drop', handleDrop, options);
    return () => controller.abort();
  },
  release: async (uri) => URL.revokeObjectURL(uri),
};
