export const ADMIN_ERROR_STATUSES = {
  eiin_taken: 'already-exists',
  username_taken: 'already-exists',
  phone_taken: 'already-exists',
  area_name_taken: 'already-exists',
  assigned_school_closed: 'failed-precondition',
  last_admin: 'failed-precondition',
};
