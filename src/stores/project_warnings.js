function createWarning(code, path) {
  return {id: `${code}:${path}`, code, params: {path}, path, sceneId: null};
}

/**
 * Returns `{id, code, params, path, sceneId}` for each problem with the files
 * of `project`. The strings are `warnings.<code>.cause` and `.remedy`.
 */
export function listProjectWarnings(project) {
  const {entities, comments, trash, bookRecords, manuscript} = project;
  const records = [
    ...project.singleRecords,
    ...bookRecords.records,
    ...entities.records,
    ...comments.records,
    ...trash.records.records,
  ];
  return [
    ...(project.isAvailable
      ? []
      : [createWarning('unavailable', project.directory.rootPath)]),
    ...records
      .filter(record => record.isDamaged)
      .map(record => createWarning('damagedRecord', record.path)),
    ...entities.duplicateRecords.map(record =>
      createWarning('duplicateRecord', record.path),
    ),
    ...manuscript.scenes.map(scene => scene.warning).filter(Boolean),
  ];
}
