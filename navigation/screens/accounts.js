import {Welcome} from '../../pages/Welcome/Welcome.js';

export const ACCOUNT_SCREENS = {signedOut: {Welcome}, fullScreen: {}};
