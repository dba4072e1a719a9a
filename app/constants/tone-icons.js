/** The icon of a message that names none. */
export const TONE_ICONS = {
  neutral: 'information-outline',
  brand: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};
