export const TOPIC_ICONS = {
  free: 'chat-bubble-outline',
  lesson: 'school',
  passage: 'menu-book',
};
