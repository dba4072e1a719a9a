// Reports store the id, so an id never changes and is never reused.
// Columns: id, English name, Bangla name, first grade, last grade.
const SUBJECT_ROWS = [
  ['bangla', 'Bangla', 'বাংলা', 1, 12],
  ['english', 'English', 'ইংরেজি', 1, 12],
  ['mathematics', 'Mathematics', 'গণিত', 1, 10],
  ['science', 'Science', 'বিজ্ঞান', 3, 10],
  ['bangladesh_global_studies', 'Bangladesh and Global Studies', 'বাংলাদেশ ও বিশ্বপরিচয়', 3, 10],
  ['ict', 'ICT', 'তথ্য ও যোগাযোগ প্রযুক্তি', 6, 12],
  ['religion', 'Religion and Moral Education', 'ধর্ম ও নৈতিক শিক্ষা', 1, 10],
  ['physics', 'Physics', 'পদার্থবিজ্ঞান', 9, 12],
  ['chemistry', 'Chemistry', 'রসায়ন', 9, 12],
  ['biology', 'Biology', 'জীববিজ্ঞান', 9, 12],
  ['higher_mathematics', 'Higher Mathematics', 'উচ্চতর গণিত', 9, 12],
  ['accounting', 'Accounting', 'হিসাববিজ্ঞান', 9, 12],
  ['finance_banking', 'Finance and Banking', 'ফিন্যান্স ও ব্যাংকিং', 9, 12],
  ['business_entrepreneurship', 'Business Entrepreneurship', 'ব্যবসায় উদ্যোগ', 9, 10],
  [
    'business_management',
    'Business Organisation and Management',
    'ব্যবসায় সংগঠন ও ব্যবস্থাপনা',
    11,
    12,
  ],
  [
    'production_marketing',
    'Production Management and Marketing',
    'উৎপাদন ব্যবস্থাপনা ও বিপণন',
    11,
    12,
  ],
  ['history', 'History', 'ইতিহাস', 9, 12],
  ['geography', 'Geography', 'ভূগোল', 9, 12],
  ['economics', 'Economics', 'অর্থনীতি', 9, 12],
  ['civics', 'Civics', 'পৌরনীতি', 9, 12],
  ['islamic_history', 'Islamic History and Culture', 'ইসলামের ইতিহাস ও সংস্কৃতি', 11, 12],
  ['islamic_studies', 'Islamic Studies', 'ইসলাম শিক্ষা', 11, 12],
  ['logic', 'Logic', 'যুক্তিবিদ্যা', 11, 12],
  ['sociology', 'Sociology', 'সমাজবিজ্ঞান', 11, 12],
  ['social_work', 'Social Work', 'সমাজকর্ম', 11, 12],
  ['psychology', 'Psychology', 'মনোবিজ্ঞান', 11, 12],
  ['statistics', 'Statistics', 'পরিসংখ্যান', 11, 12],
  ['agriculture', 'Agriculture Studies', 'কৃষিশিক্ষা', 6, 12],
  ['home_science', 'Home Science', 'গার্হস্থ্যবিজ্ঞান', 6, 12],
  ['arabic', 'Arabic', 'আরবি', 6, 12],
  ['work_life_education', 'Work and Life Oriented Education', 'কর্ম ও জীবনমুখী শিক্ষা', 6, 8],
  ['career_education', 'Career Education', 'ক্যারিয়ার শিক্ষা', 9, 10],
  ['physical_education', 'Physical Education and Health', 'শারীরিক শিক্ষা ও স্বাস্থ্য', 1, 10],
  ['arts_crafts', 'Arts and Crafts', 'চারু ও কারুকলা', 1, 10],
  ['music', 'Music', 'সংগীত', 1, 10],
  ['other', 'Other', 'অন্যান্য', 1, 12],
];

const SUBJECTS_BY_ID = new Map(
  SUBJECT_ROWS.map(([id, name, nameBn]) => [id, { id, name, nameBn }]),
);

/**
 * Lists the national curriculum's subjects that any of `grades` has, with "Other" last.
 * @param {string[]} grades '1' to '12'. Any other value has no subjects.
 * @returns {{ id: string, name: string, nameBn: string }[]}
 */
export function listSubjectsOfGrades(grades) {
  return SUBJECT_ROWS.filter(([, , , firstGrade, lastGrade]) =>
    grades.map(Number).some((grade) => firstGrade <= grade && grade <= lastGrade),
  ).map(([id]) => getSubject(id));
}

/** Lists the subjects of one grade. */
export function listSubjects(grade) {
  return listSubjectsOfGrades([grade]);
}

/** @returns {{ id: string, name: string, nameBn: string } | null} `null` for an unknown `id`. */
export function getSubject(id) {
  return SUBJECTS_BY_ID.get(id) ?? null;
}
