/** The format version that this release reads and writes. */
export const FORMAT_VERSION = 1;

/** Directories under the app's root. */
export const PROJECTS_DIRECTORY = 'Projects';
export const DELETED_PROJECTS_DIRECTORY = 'Deleted projects';

/** Paths inside a project. See docs/project-format.md. */
export const PROJECT_FILE = 'project.json';
export const BOOKS_DIRECTORY = 'books';
export const BOOK_FILE_NAME = 'book.json';
export const COMMENTS_DIRECTORY = 'comments';
export const SNAPSHOTS_DIRECTORY = 'snapshots';
const WORLD_DIRECTORY = 'world';
export const WORLD_FILE = 'world/world.json';
export const RELATIONSHIPS_FILE = 'world/relationships.json';
export const ENTITIES_DIRECTORY = 'world/entities';
export const IMAGES_DIRECTORY = 'world/images';
export const TRASH_DIRECTORY = 'trash';
export const TRASHED_SCENES_DIRECTORY = 'trash/scenes';
export const PENDING_DIRECTORY = '.pending';
export const CACHE_DIRECTORY = '.cache';

/** Top-level directories whose Markdown files are not scenes. */
export const NON_SCENE_DIRECTORIES = [
  COMMENTS_DIRECTORY,
  SNAPSHOTS_DIRECTORY,
  WORLD_DIRECTORY,
  TRASH_DIRECTORY,
];

export const MAX_SCENE_BYTES = 2 * 1024 * 1024;
export const MAX_DIRECTORY_DEPTH = 16;
