export const ROLES = ['teacher', 'officer', 'reviewer', 'admin'];
export const SCHOOL_LEVELS = ['primary', 'secondary', 'higher_secondary', 'combined'];

/** From the largest to the smallest, which is also the order of an `areaPath`. */
export const AREA_TYPES = ['division', 'district', 'upazila'];
