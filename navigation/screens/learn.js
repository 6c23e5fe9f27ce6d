import {Catalogue} from '../../pages/Catalogue/Catalogue.js';

export const LEARN_SCREENS = {tab: {Catalogue}, fullScreen: {}};
