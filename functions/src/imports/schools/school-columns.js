import {
  BANGLA_UPAZILA_HEADERS,
  DISTRICT_HEADERS,
  EIIN_HEADERS,
  UPAZILA_HEADERS,
} from '../common-headers.js';

const INSTITUTION_WORDS = ['Institute', 'Institution', 'School', 'College', 'Inst'];
const MADRASA_WORDS = ['Madrasa', 'Madrasah', 'Madrasha'];

function prefixInstitutionWords(header) {
  return INSTITUTION_WORDS.map((word) => `${word} ${header}`);
}

const BANGLA_NAME_HEADERS = [
  'প্রতিষ্ঠানের নাম',
  'শিক্ষা প্রতিষ্ঠানের নাম',
  'বিদ্যালয়ের নাম',
  'স্কুলের নাম',
  'কলেজের নাম',
  'মাদ্রাসার নাম',
  'মাদরাসার নাম',
  'শিক্ষা প্রতিষ্ঠান',
  'প্রতিষ্ঠান',
  'নাম',
  'Name Bn',
  'Name Bangla',
  'Name Bengali',
  ...prefixInstitutionWords('Name Bn'),
  ...prefixInstitutionWords('Name Bangla'),
  'প্রতিষ্ঠানের নাম (বাংলা)',
  'বাংলা নাম',
];

/** The columns of a school list, for `readTable`. */
export const SCHOOL_COLUMNS = {
  eiin: { headers: EIIN_HEADERS, isRequired: true },
  name: {
    headers: [
      ...prefixInstitutionWords('Name'),
      ...MADRASA_WORDS.map((word) => `${word} Name`),
      ...prefixInstitutionWords('Name En'),
      ...prefixInstitutionWords('Name English'),
      'Name En',
      'Name English',
      'প্রতিষ্ঠানের নাম (ইংরেজি)',
      'নাম (ইংরেজি)',
      // dBase exports cut a header after ten characters.
      'COLLEGE_NA',
      'SCHOOL_NAM',
      'Name',
      ...INSTITUTION_WORDS,
      ...BANGLA_NAME_HEADERS,
      ...prefixInstitutionWords('Name and Address'),
      'Name and Address',
      ...BANGLA_NAME_HEADERS.map((header) => `${header} ও ঠিকানা`),
    ],
    isRequired: true,
  },
  nameBn: { headers: BANGLA_NAME_HEADERS },
  district: { headers: DISTRICT_HEADERS, isRequired: true },
  upazila: { headers: UPAZILA_HEADERS, isRequired: true },
  upazilaBn: { headers: BANGLA_UPAZILA_HEADERS },
  type: {
    headers: [
      ...prefixInstitutionWords('Type'),
      ...prefixInstitutionWords('Type Name'),
      'প্রতিষ্ঠানের ধরন',
      'প্রতিষ্ঠানের ধরণ',
      'বিদ্যালয়ের ধরন',
      'Type',
      'Category',
      'ধরন',
      'ধরণ',
    ],
  },
  level: {
    headers: [
      'Level',
      'Level Name',
      'Education Level',
      'Education Level Name',
      'Edu Level',
      ...prefixInstitutionWords('Level'),
      'স্তর',
      'শিক্ষার স্তর',
      'শিক্ষা স্তর',
      'প্রতিষ্ঠানের স্তর',
      'পর্যায়',
    ],
  },
  mmcCount: {
    headers: [
      'MMC Count',
      'MMC',
      'Total MMC',
      'Multimedia Classrooms',
      'Multimedia Classroom',
      'মাল্টিমিডিয়া ক্লাসরুম',
      'মাল্টিমিডিয়া ক্লাসরুম সংখ্যা',
      'মাল্টিমিডিয়া ক্লাসরুমের সংখ্যা',
      'মাল্টিমিডিয়া শ্রেণিকক্ষ',
      'এমএমসি',
      'এমএমসি সংখ্যা',
    ],
  },
  lat: { headers: ['Latitude', 'Lat', 'অক্ষাংশ'] },
  lng: { headers: ['Longitude', 'Lng', 'Lon', 'Long', 'দ্রাঘিমাংশ'] },
};
