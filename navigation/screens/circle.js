import {BlockedPeople} from '../../pages/BlockedPeople.js';
import {Circle} from '../../pages/Circle/Circle.js';
import {Contact} from '../../pages/Contact/Contact.js';

export const CIRCLE_SCREENS = {
  tab: {Circle, Contact, BlockedPeople},
  fullScreen: {},
};
