import {
  errorCodes,
  pick,
  pickDirectory,
  saveDocuments,
} from '@react-native-documents/picker';
import {
  copyPickedFile,
  FILE_TYPES,
  openDirectory,
  runWithNamedFile,
} from './picked_files';

// Resolves to null on cancel. Some failures arrive as a result with `error`.
async function showPicker(openPicker) {
  let result;
  try {
    [result] = [await openPicker()].flat();
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
  if (result.error) {
    throw new Error(`The document picker failed: error=${result.error}`);
  }
  return result;
}

/**
 * Returns the system's open and save dialogs. Source and destination paths are
 * paths of `projectFs`, and a destination must not exist yet. No call changes
 * what the user picked.
 */
export function createDocumentPicker(projectFs) {
  const copyIntoProjectFs = (source, destinationPath) =>
    projectFs.runWrite(destinationPath, absolutePath =>
      copyPickedFile(source, absolutePath),
    );

  return {
    /** Resolves to `{name, list, copyFile, release}`, or null on cancel. */
    async pickDirectory() {
      const result = await showPicker(pickDirectory);
      if (!result) {
        return null;
      }
      const {name, list, getUri, release} = await openDirectory(result.uri);
      return {
        name,
        list,
        copyFile: async (relativePath, destinationPath) =>
          copyIntoProjectFs(await getUri(relativePath), destinationPath),
        release,
      };
    },

    /** `kind` is 'zip' or 'json'. Resolves to `{name, size, copyTo}`, or null on cancel. */
    async pickFile({kind}) {
      const result = await showPicker(() => pick({type: FILE_TYPES[kind]}));
      return (
        result && {
          name: result.name ?? '',
          size: result.size ?? 0,
          copyTo: destinationPath =>
            copyIntoProjectFs(result.uri, destinationPath),
        }
      );
    },

    /** Saves a copy where the user chooses. Resolves to false on cancel. */
    async saveFile({sourcePath, fileName, mimeType}) {
      const sourceUri = await projectFs.getFileUri(sourcePath);
      const result = await runWithNamedFile(sourceUri, fileName, uri =>
        // Without `copy`, iOS moves the source.
        showPicker(() =>
          saveDocuments({sourceUris: [uri], fileName, mimeType, copy: true}),
        ),
      );
      return result !== null;
    },
  };
}
