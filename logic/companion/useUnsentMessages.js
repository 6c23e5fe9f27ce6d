import {useQuery} from '@tanstack/react-query';
import {getUnsentMessagesQuery} from '../../data/companion/unsentMessages.js';
import {useAccount} from '../app/session.js';

const NO_MESSAGES = [];

export function useUnsentMessages() {
  return useQuery(getUnsentMessagesQuery(useAccount())).data ?? NO_MESSAGES;
}
