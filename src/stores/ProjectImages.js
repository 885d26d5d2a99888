import {createId} from '../domain/ids';
import {ignoreFileError} from '../storage/file_error';
import {isContainedPath, isInsideDirectory, joinPath} from '../storage/paths';
import {IMAGES_DIRECTORY} from '../storage/project_layout';

// An entity's imagePath comes from a file that anyone can edit.
function isImagePath(path) {
  return isContainedPath(path) && isInsideDirectory(path, IMAGES_DIRECTORY);
}

/** The Codex images of a project. */
export class ProjectImages {
  constructor(project) {
    this.project = project;
  }

  /** Stores `bytes` under a new name, and resolves to its path in the project. */
  saveImage(bytes, extension) {
    const {queue, directory} = this.project;
    const imagePath = joinPath(IMAGES_DIRECTORY, `${createId()}.${extension}`);
    return queue.runWrite(async () => {
      try {
        await directory.projectFs.writeBytes(
          directory.resolvePath(imagePath),
          bytes,
        );
        return imagePath;
      } catch (error) {
        await directory.remove(imagePath);
        throw error;
      }
    });
  }

  /** Queues the removal. Update the entity first, so it never points at nothing. */
  removeImage(imagePath) {
    const {queue, directory} = this.project;
    if (isImagePath(imagePath)) {
      queue.submitOrdered(() =>
        directory.remove(imagePath).catch(ignoreFileError),
      );
    }
  }

  /** Resolves to a URI for `<Image>`, or null for a path outside the images. */
  async getImageUri(imagePath) {
    const {directory} = this.project;
    return isImagePath(imagePath)
      ? directory.projectFs.getFileUri(directory.resolvePath(imagePath))
      : null;
  }
}
