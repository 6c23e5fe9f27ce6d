import {Reader} from '../../pages/Reader/Reader.js';

export const READER_SCREENS = {tab: {Reader}, fullScreen: {}};
