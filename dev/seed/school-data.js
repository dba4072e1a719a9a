// The upazilas are real. Every school, with its EIIN and position, is fictional.

const SCHOOL_TYPES = {
  primary: ['primary', 'Government Primary School', 'সরকারি প্রাথমিক বিদ্যালয়'],
  high: ['secondary', 'High School', 'উচ্চ বিদ্যালয়'],
  girls: ['secondary', 'Girls’ High School', 'বালিকা উচ্চ বিদ্যালয়'],
  madrasah: ['secondary', 'Dakhil Madrasah', 'দাখিল মাদ্রাসা'],
  college: ['higher_secondary', 'College', 'কলেজ'],
  combined: ['combined', 'School and College', 'স্কুল অ্যান্ড কলেজ'],
};

export const TEST_SCHOOL_EIIN = '108472';

/** `reporting` is a key of `REPORTING_PATTERNS`, 'never', or 'unstaffed' (no teacher). */
function defineSchool(prefix, prefixBn, type, mmcCount, reporting, overrides) {
  const [level, suffix, suffixBn] = SCHOOL_TYPES[type];
  const nameBn = prefixBn && `${prefixBn} ${suffixBn}`;
  return { name: `${prefix} ${suffix}`, nameBn, level, mmcCount, reporting, ...overrides };
}

const NO_POSITION = { lat: null, lng: null };

export const UPAZILAS = [
  {
    id: 'savar',
    name: 'Savar',
    nameBn: 'সাভার',
    districtId: 'dhaka',
    lat: 23.8583,
    lng: 90.2667,
    schools: [
      defineSchool('Shapla Model', 'শাপলা মডেল', 'high', 2, 'daily', {
        eiin: TEST_SCHOOL_EIIN,
        lat: 23.85831,
        lng: 90.26672,
      }),
      defineSchool('Doel', 'দোয়েল', 'girls', 3, 'frequent'),
      defineSchool('Krishnachura', 'কৃষ্ণচূড়া', 'combined', 4, 'frequent'),
      defineSchool('Shiuli', 'শিউলি', 'primary', 1, 'frequent'),
      defineSchool('Bangshi Tir', 'বংশী তীর', 'college', 3, 'occasional', NO_POSITION),
      defineSchool(
        'Bir Muktijoddha Alhaj Abdul Karim Talukder Memorial Multilateral',
        'বীর মুক্তিযোদ্ধা আলহাজ আব্দুল করিম তালুকদার স্মৃতি বহুমুখী',
        'girls',
        2,
        'frequent',
      ),
      defineSchool('Kashful', 'কাশফুল', 'madrasah', 1, 'stoppedRecently'),
      defineSchool('Hijaltala', 'হিজলতলা', 'primary', 1, 'unstaffed', NO_POSITION),
    ],
  },
  {
    id: 'dhamrai',
    name: 'Dhamrai',
    nameBn: 'ধামরাই',
    districtId: 'dhaka',
    lat: 23.9167,
    lng: 90.1833,
    schools: [
      defineSchool('Palash', 'পলাশ', 'high', 2, 'frequent'),
      defineSchool('Bakultala', 'বকুলতলা', 'primary', 1, 'occasional'),
      defineSchool('Sonali Dhan', 'সোনালি ধান', 'college', 2, 'frequent'),
      defineSchool('Machranga', 'মাছরাঙা', 'combined', 3, 'occasional'),
      defineSchool('Jonaki', 'জোনাকি', 'girls', 1, 'stoppedLongAgo'),
      defineSchool('Talpukur', null, 'high', 1, 'never', NO_POSITION),
    ],
  },
  {
    id: 'keraniganj',
    name: 'Keraniganj',
    nameBn: 'কেরানীগঞ্জ',
    districtId: 'dhaka',
    lat: 23.6833,
    lng: 90.3333,
    schools: [
      defineSchool('Rongdhonu', 'রংধনু', 'combined', 3, 'frequent'),
      defineSchool('Kadam Phul', 'কদম ফুল', 'primary', 1, 'frequent'),
      defineSchool('Surjomukhi', 'সূর্যমুখী', 'girls', 2, 'occasional'),
      defineSchool('Notun Diganta', 'নতুন দিগন্ত', 'college', 2, 'occasional'),
      defineSchool('Kheyaghat', 'খেয়াঘাট', 'high', 2, 'stoppedRecently'),
    ],
  },
  {
    id: 'dohar',
    name: 'Dohar',
    nameBn: 'দোহার',
    districtId: 'dhaka',
    lat: 23.5931,
    lng: 90.1425,
    schools: [
      defineSchool('Gangchil Char', 'গাংচিল চর', 'high', 1, 'never'),
      defineSchool('Baluchar', 'বালুচর', 'primary', 1, 'unstaffed', NO_POSITION),
    ],
  },
  {
    id: 'kaliakair',
    name: 'Kaliakair',
    nameBn: 'কালিয়াকৈর',
    districtId: 'gazipur',
    lat: 24.075,
    lng: 90.2167,
    schools: [
      defineSchool('Shalban', 'শালবন', 'high', 3, 'frequent'),
      defineSchool('Moutushi', 'মৌটুসি', 'primary', 1, 'occasional'),
      defineSchool('Gajari Chhaya', 'গজারি ছায়া', 'college', 2, 'occasional'),
      defineSchool('Lalmati', 'লালমাটি', 'madrasah', 1, 'stoppedLongAgo'),
      defineSchool('Banalata', 'বনলতা', 'girls', 2, 'never'),
    ],
  },
  {
    id: 'kapasia',
    name: 'Kapasia',
    nameBn: 'কাপাসিয়া',
    districtId: 'gazipur',
    lat: 24.1,
    lng: 90.5708,
    schools: [
      defineSchool('Kanthal Bagan', 'কাঁঠাল বাগান', 'high', 2, 'occasional'),
      defineSchool('Projapoti', 'প্রজাপতি', 'primary', 1, 'occasional', NO_POSITION),
      defineSchool('Alor Dishari', 'আলোর দিশারি', 'combined', 3, 'occasional'),
      defineSchool('Tuntuni', 'টুনটুনি', 'primary', 1, 'unstaffed'),
    ],
  },
  {
    id: 'paba',
    name: 'Paba',
    nameBn: 'পবা',
    districtId: 'rajshahi',
    lat: 24.4417,
    lng: 88.6278,
    schools: [
      defineSchool('Amrakanan', 'আম্রকানন', 'high', 2, 'frequent'),
      defineSchool('Resham Palli', 'রেশম পল্লী', 'combined', 4, 'occasional'),
      defineSchool('Babui', 'বাবুই', 'primary', 1, 'occasional'),
      defineSchool('Padma Par', 'পদ্মা পাড়', 'college', 2, 'stoppedRecently'),
      defineSchool('Shimul', 'শিমুল', 'girls', 1, 'never', NO_POSITION),
    ],
  },
  {
    id: 'gabtali',
    name: 'Gabtali',
    nameBn: 'গাবতলী',
    districtId: 'bogura',
    lat: 24.8833,
    lng: 89.4667,
    schools: [
      defineSchool('Nabanna', 'নবান্ন', 'high', 2, 'occasional'),
      defineSchool('Shorshe Phul', 'সরষে ফুল', 'primary', 1, 'occasional'),
      defineSchool('Dhrubatara', 'ধ্রুবতারা', 'college', 3, 'occasional'),
      defineSchool('Hasnahena', 'হাসনাহেনা', 'girls', 2, 'stoppedLongAgo'),
      defineSchool('Nilkantha', 'নীলকণ্ঠ', 'combined', 2, 'unstaffed'),
    ],
  },
];
