import {Circle} from '../../pages/Circle/Circle.js';

export const CIRCLE_SCREENS = {tab: {Circle}, fullScreen: {}};
