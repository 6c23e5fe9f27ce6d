import {Downloads} from '../../pages/Downloads/Downloads.js';
import {NoteEditor} from '../../pages/NoteEditor/NoteEditor.js';
import {Notes} from '../../pages/Notes/Notes.js';
import {Passage} from '../../pages/Reader/Passage.js';
import {Reader} from '../../pages/Reader/Reader.js';
import {Search} from '../../pages/Search/Search.js';

export const READER_SCREENS = {
  tab: {Reader, Notes},
  fullScreen: {Passage, Search, NoteEditor, Downloads},
};
