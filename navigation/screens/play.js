import {PlayHome} from '../../pages/PlayHome/PlayHome.js';

export const PLAY_SCREENS = {tab: {PlayHome}, fullScreen: {}};
