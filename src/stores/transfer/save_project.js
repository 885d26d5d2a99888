import {AppError} from '../../domain/app_error';

/** Resolves once the files of `project` hold all its changes. Rejects if they cannot. */
export async function saveProject(project) {
  await project.waitUntilIdle();
  await project.flush();
  if (project.saveError instanceof AppError) {
    throw project.saveError;
  }
  if (project.hasUnsavedChanges) {
    throw new AppError('projectUnsaved');
  }
}
