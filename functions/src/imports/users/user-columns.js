import {
  DISTRICT_HEADERS,
  DIVISION_HEADERS,
  EIIN_HEADERS,
  UPAZILA_HEADERS,
} from '../common-headers.js';

/** The columns of a user list, for `readTable`. A password column is never read. */
export const USER_COLUMNS = {
  name: {
    headers: [
      'Teacher Name',
      "Teacher's Name",
      'Officer Name',
      'Full Name',
      'Name',
      'Teacher',
      'শিক্ষকের নাম',
      'কর্মকর্তার নাম',
      'পূর্ণ নাম',
      'নাম',
    ],
    isRequired: true,
  },
  phone: {
    headers: [
      'Mobile',
      'Mobile Phone',
      'Cell Phone',
      'Cell',
      'Phone',
      'Contact',
      'মোবাইল',
      'মোবাইল ফোন',
      'মুঠোফোন',
      'ফোন',
    ],
    isRequired: true,
  },
  username: { headers: ['Username', 'User Name', 'Login', 'ইউজারনেম', 'ব্যবহারকারীর নাম'] },
  role: { headers: ['Role', 'User Role', 'User Type', 'ভূমিকা'] },
  eiin: { headers: EIIN_HEADERS },
  division: { headers: DIVISION_HEADERS },
  district: { headers: DISTRICT_HEADERS },
  upazila: { headers: UPAZILA_HEADERS },
};
