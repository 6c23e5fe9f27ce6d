import {Conversations} from '../../pages/Conversations/Conversations.js';

export const COMPANION_SCREENS = {tab: {Conversations}, fullScreen: {}};
