// Fictional people and texts for the seeded reports.

export const TEACHER_NAMES = {
  sari: {
    given: ['Shirin', 'Tahmina', 'Rokeya', 'Sabina', 'Nusrat', 'Mst. Jannatul Ferdous'],
    family: ['Akter', 'Begum', 'Yasmin', 'Chowdhury', 'Parvin'],
  },
  shirt: {
    given: ['Anisur', 'Tanvir', 'Jahangir', 'Mizanur', 'Md. Shafiqul', 'Abu Saleh Mohammad'],
    family: ['Rahman', 'Hossain', 'Sarker', 'Biswas', 'Talukder'],
  },
};

/** Columns: subject id, topic, slide. */
export const LESSON_ROWS = [
  ['mathematics', 'Fractions on a pie chart', 'pieChart'],
  ['mathematics', 'Angles of a triangle', 'triangle'],
  ['mathematics', 'তথ্য ও উপাত্ত: স্তম্ভলেখ', 'barChart'],
  ['science', 'The solar system', 'solarSystem'],
  ['science', 'সালোকসংশ্লেষণ', 'plant'],
  ['english', 'Reading aloud: sounds and spelling', 'wordCards'],
  ['english', 'Describing a picture', 'river'],
  ['bangla', 'কবিতায় বাংলার নদী ও প্রকৃতি', 'river'],
  [
    'bangladesh_global_studies',
    'How the rivers of Bangladesh shape farming, trade and daily life, with a map exercise and group presentations',
    'river',
  ],
  ['ict', 'How computer networks work', 'network'],
  ['physics', 'Gravity and the orbits of planets', 'solarSystem'],
  ['chemistry', 'পরমাণুর গঠন', 'atom'],
  ['biology', 'Transport of water in plants', 'plant'],
  ['higher_mathematics', 'Trigonometric ratios', 'triangle'],
  ['economics', 'Supply and demand', 'barChart'],
];

export const CLASS_NOTES = [
  'The power failed for ten minutes, so we finished on the laptop.',
  'Students presented their own slides in the second half.',
  'শিক্ষার্থীরা দলীয় কাজে আগ্রহ নিয়ে অংশ নিয়েছে।',
];

export const VISIT_NOTES = {
  working: null,
  partly_working: 'One speaker does not work, and the screen is torn at a corner.',
  not_working: 'The projector lamp has failed. The head teacher has asked for a new one.',
};

export const STRENGTHS = [
  'The teacher made the slides and tied each one to the textbook. Students asked questions freely.',
  'Clear pictures, readable from the last bench. The lesson ended with a short quiz.',
  'স্থানীয় উদাহরণ দিয়ে বিষয়টি সহজ করে বোঝানো হয়েছে।',
];

export const SUGGESTIONS = [
  'Put less text on each slide, and leave five minutes for a recap.',
  'Set up the projector before the bell. Ask the back rows more often.',
  'জানালায় পর্দা দিলে পেছন থেকে লেখা আরও স্পষ্ট দেখা যাবে।',
];

export const FLAG_REASONS = {
  away_from_school: 'The photo was taken far from the school.',
  mock_location: 'The phone reported a mock location. Please turn that app off.',
  unclear: 'The lesson on the screen does not match the subject. Please check it next time.',
};
