/** The icon and tone of each question type, in the order that the form offers them. */
export const QUESTION_TYPES = {
  stars: { icon: 'star-outline', tone: 'warning' },
  yesno: { icon: 'thumbs-up-down-outline', tone: 'success' },
  choice: { icon: 'format-list-bulleted', tone: 'info' },
  text: { icon: 'text', tone: 'neutral' },
};
