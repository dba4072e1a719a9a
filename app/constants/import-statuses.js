/** The look of each import status, in a row and on a tile. */
export const IMPORT_STATUS_STYLES = {
  new: { icon: 'plus-circle-outline', tone: 'success', gradient: 'green' },
  changed: { icon: 'pencil-outline', tone: 'info', gradient: 'blue' },
  skipped: { icon: 'debug-step-over', tone: 'warning', gradient: 'blue' },
  unchanged: { icon: 'equal', tone: 'neutral', gradient: 'violet' },
  rejected: { icon: 'alert-circle-outline', tone: 'danger', gradient: 'pink' },
};
