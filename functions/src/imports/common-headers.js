// Headers that school lists and user lists share. Case, punctuation and word order are ignored.

function addNameForms(words) {
  return words.flatMap((word) => [word, `${word} Name`]);
}

export const EIIN_HEADERS = [
  'EIIN',
  'ইআইআইএন',
  'EIIN Code',
  'EIN',
  'School EIIN',
  'College EIIN',
  'Institute EIIN',
  'Institution EIIN',
  'ইআইএন',
  'প্রতিষ্ঠানের ইআইআইএন',
  'প্রতিষ্ঠানের EIIN',
];

export const DIVISION_HEADERS = [...addNameForms(['Division']), 'বিভাগ', 'বিভাগের নাম'];

export const DISTRICT_HEADERS = [
  ...addNameForms(['District', 'District En', 'Dist', 'Zila', 'Zilla']),
  'জেলা',
  'জেলার নাম',
];

export const BANGLA_UPAZILA_HEADERS = [
  'উপজেলা',
  'উপজেলার নাম',
  'উপজেলা/থানা',
  'উপজেলা/থানার নাম',
  'থানা/উপজেলার নাম',
  'থানা',
  'থানার নাম',
  ...addNameForms(['Upazila Bn', 'Upazila Bangla', 'Thana Bn']),
];

export const UPAZILA_HEADERS = [
  ...addNameForms(['Upazila', 'Upazila En', 'Upazilla', 'Upozila', 'Upazila/Thana']),
  ...addNameForms(['Upazilla/Thana', 'Thana', 'Police Station', 'Sub-district']),
  ...BANGLA_UPAZILA_HEADERS,
];
