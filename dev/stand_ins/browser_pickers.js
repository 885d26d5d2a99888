import {createPickedDirectory, createPickedFile} from './picker_results';

const ACCEPTED_TYPES = {zip: '.zip', json: '.json'};
const MAX_PHOTO_SIZE = 1600;

// Resolves to the chosen Files, or to none on cancel.
function chooseFiles(attributes) {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', hidden: true, ...attributes});
  document.body.append(input);
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

const readBlob = async blob => new Uint8Array(await blob.arrayBuffer());

const describeFile = file => ({
  name: file.name,
  size: file.size,
  readBytes: () => readBlob(file),
});

/** Returns a `documentPicker` over the browser's file inputs and downloads. */
export function createBrowserDocumentPicker(projectFs) {
  return {
    async pickDirectory() {
      const files = await chooseFiles({webkitdirectory: true});
      if (files.length === 0) {
        return null;
      }
      const [name] = files[0].webkitRelativePath.split('/');
      return createPickedDirectory(projectFs, {
        name,
        files: files.map(file => ({
          ...describeFile(file),
          path: file.webkitRelativePath.slice(name.length + 1),
        })),
      });
    },

    async pickFile({kind}) {
      const [file] = await chooseFiles({accept: ACCEPTED_TYPES[kind]});
      return file ? createPickedFile(projectFs, describeFile(file)) : null;
    },

    async saveFile({sourcePath, fileName, mimeType}) {
      const bytes = await projectFs.readBytes(sourcePath);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
      return true;
    },
  };
}

// Scales and re-encodes, as the phone's picker does.
async function convertPhoto(file) {
  const image = await createImageBitmap(file);
  const {width, height} = image;
  const scale = Math.min(1, MAX_PHOTO_SIZE / Math.max(width, height));
  const canvas = new OffscreenCanvas(
    Math.ceil(width * scale),
    Math.ceil(height * scale),
  );
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  const isPng = file.type === 'image/png';
  const blob = await canvas.convertToBlob({
    type: isPng ? 'image/png' : 'image/jpeg',
    quality: 0.8,
  });
  return {bytes: await readBlob(blob), extension: isPng ? 'png' : 'jpg'};
}

/** Returns a `photoPicker` over the browser's file input. */
export function createBrowserPhotoPicker() {
  let isAccessDenied = false;
  return {
    async pickPhoto() {
      if (isAccessDenied) {
        return {status: 'denied'};
      }
      const [file] = await chooseFiles({accept: 'image/*'});
      return file
        ? {status: 'picked', ...(await convertPhoto(file))}
        : {status: 'cancelled'};
    },
    setAccessDenied(isDenied) {
      isAccessDenied = isDenied;
    },
  };
}
