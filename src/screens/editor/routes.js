import {Editor} from './Editor';
import {EntityNotes} from './EntityNotes';

/** This feature's screens, by route name. */
export const editorRoutes = {Editor, EntityNotes};
