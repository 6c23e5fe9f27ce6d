import {Chat} from '../../pages/Chat/Chat.js';
import {Conversations} from '../../pages/Conversations/Conversations.js';
import {NewConversation} from '../../pages/NewConversation/NewConversation.js';

export const COMPANION_SCREENS = {
  tab: {Conversations},
  fullScreen: {Chat, NewConversation},
};
