import {Game} from '../../pages/Game/Game.js';
import {PlayHome} from '../../pages/PlayHome/PlayHome.js';

export const PLAY_SCREENS = {tab: {PlayHome}, fullScreen: {Game}};
