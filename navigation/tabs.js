import {CIRCLE_SCREENS} from './screens/circle.js';
import {COMPANION_SCREENS} from './screens/companion.js';
import {LEARN_SCREENS} from './screens/learn.js';
import {PLAY_SCREENS} from './screens/play.js';
import {READER_SCREENS} from './screens/reader.js';

/**
 * `screens.tab` form the tab's own stack, starting with the first.
 * `screens.fullScreen` cover the tab bar and open from anywhere.
 */
export const TABS = [
  {
    id: 'read',
    routeName: 'ReadTab',
    icon: 'menu-book',
    screens: READER_SCREENS,
  },
  {id: 'learn', routeName: 'LearnTab', icon: 'school', screens: LEARN_SCREENS},
  {
    id: 'reflect',
    routeName: 'ReflectTab',
    icon: 'forum',
    screens: COMPANION_SCREENS,
  },
  {id: 'play', routeName: 'PlayTab', icon: 'style', screens: PLAY_SCREENS},
  {
    id: 'circle',
    routeName: 'CircleTab',
    icon: 'diversity-1',
    screens: CIRCLE_SCREENS,
  },
];
