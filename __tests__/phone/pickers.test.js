import {NativeModules} from 'react-native';
import {createServices} from '../../src/api/services';

const {ImagePicker, RNDocumentPicker} = NativeModules;
const {documentPicker, photoPicker, projectFs} = createServices();
const CANCEL_ERROR = {code: 'OPERATION_CANCELED'};

describe('the document picker', () => {
  test('resolves to null when choosing a directory is cancelled', async () => {
    RNDocumentPicker.pickDirectory.mockRejectedValue(CANCEL_ERROR);
    expect(await documentPicker.pickDirectory()).toBeNull();
  });

  test('resolves to null when choosing a file is cancelled', async () => {
    RNDocumentPicker.pick.mockRejectedValue(CANCEL_ERROR);
    expect(await documentPicker.pickFile({kind: 'zip'})).toBeNull();
  });

  test('resolves to false when saving is cancelled', async () => {
    RNDocumentPicker.saveDocument.mockRejectedValue(CANCEL_ERROR);
    RNDocumentPicker.writeDocuments.mockRejectedValue(CANCEL_ERROR);
    await projectFs.write('export.tmp', 'Text.');
    const file = {
      sourcePath: 'export.tmp',
      fileName: 'Saga.md',
      mimeType: 'text/markdown',
    };
    expect(await documentPicker.saveFile(file)).toBe(false);
  });

  test('rejects when the native result carries an error', async () => {
    RNDocumentPicker.pick.mockResolvedValue([
      {uri: 'file:///a.zip', error: 'No access'},
    ]);
    await expect(documentPicker.pickFile({kind: 'zip'})).rejects.toThrow(
      'No access',
    );
  });
});

describe('the photo picker', () => {
  function pickPhoto(response) {
    ImagePicker.launchImageLibrary.mockImplementation((options, callback) =>
      callback(response),
    );
    return photoPicker.pickPhoto();
  }

  test.each([
    ['image/jpg', 'jpg'],
    ['image/jpeg', 'jpg'],
    ['image/png', 'png'],
  ])('gives the bytes of an %s as %s', async (type, extension) => {
    expect(await pickPhoto({assets: [{type, base64: 'AQL/'}]})).toEqual({
      status: 'picked',
      bytes: Uint8Array.of(1, 2, 255),
      extension,
    });
  });

  test('reports a cancel', async () => {
    expect(await pickPhoto({didCancel: true})).toEqual({status: 'cancelled'});
  });

  test('reports denied permission', async () => {
    expect(await pickPhoto({errorCode: 'permission'})).toEqual({
      status: 'denied',
    });
  });

  test('rejects on any other failure', async () => {
    await expect(pickPhoto({errorCode: 'others'})).rejects.toThrow(
      'errorCode=others',
    );
  });
});
