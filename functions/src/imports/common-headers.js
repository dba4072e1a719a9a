// Headers that school lists and user lists share. Case, punctuation and word order are ignored.

// The name form is first, because beside "District Name" a column "District" holds a code.
function addNameForms(words) {
  return words.flatMap((word) => [`${word} Name`, word]);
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
  ...addNameForms(['District', 'Dist', 'Zila', 'Zilla', 'District En']),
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
  ...addNameForms(['Upazila', 'Upazilla', 'Upazila/Thana', 'Thana', 'Upazilla/Thana']),
  ...addNameForms([
    'Upazila En',
    'Upozila',
    'Upzila',
    'Upzilla',
    'Upajila',
    'Police Station',
    'PS',
    'Sub-district',
  ]),
  ...BANGLA_UPAZILA_HEADERS,
];
