// Model-written table. Each entry is [English name, Bangla name, ...older or common spellings].
const DISTRICT_NAMES_BY_DIVISION = {
  Barishal: [
    ['Barguna', 'বরগুনা', 'Borguna'],
    ['Barishal', 'বরিশাল', 'Barisal', 'Borishal'],
    ['Bhola', 'ভোলা'],
    ['Jhalakathi', 'ঝালকাঠি', 'Jhalokati', 'Jhalakati', 'Jhalokathi', 'Jhalkathi', 'ঝালকাঠী'],
    ['Patuakhali', 'পটুয়াখালী', 'Potuakhali', 'পটুয়াখালি'],
    ['Pirojpur', 'পিরোজপুর', 'Perojpur', 'Pirozpur'],
  ],
  Chattogram: [
    ['Bandarban', 'বান্দরবান', 'Bandarbon', 'বান্দরবন'],
    ['Brahmanbaria', 'ব্রাহ্মণবাড়িয়া', 'Brahamanbaria', 'B. Baria', 'ব্রাহ্মণবাড়ীয়া', 'বি-বাড়িয়া'],
    ['Chandpur', 'চাঁদপুর', 'চাদপুর'],
    ['Chattogram', 'চট্টগ্রাম', 'Chittagong', 'Chattagram', 'Chottogram', 'Chattagam'],
    ["Cox's Bazar", 'কক্সবাজার', 'Cox Bazar', "Cox's Bazaar"],
    ['Cumilla', 'কুমিল্লা', 'Comilla', 'Kumilla'],
    ['Feni', 'ফেনী', 'ফেনি'],
    ['Khagrachhari', 'খাগড়াছড়ি', 'Khagrachari', 'Khagrachori', 'খাগড়াছড়ী'],
    ['Lakshmipur', 'লক্ষ্মীপুর', 'Laxmipur', 'Laksmipur', 'Lakhsmipur', 'Luxmipur', 'লক্ষীপুর'],
    ['Noakhali', 'নোয়াখালী', 'নোয়াখালি'],
    ['Rangamati', 'রাঙ্গামাটি', 'রাঙামাটি', 'রাংগামাটি'],
  ],
  Dhaka: [
    ['Dhaka', 'ঢাকা', 'Dacca'],
    ['Faridpur', 'ফরিদপুর', 'Foridpur'],
    ['Gazipur', 'গাজীপুর', 'Gajipur', 'গাজিপুর'],
    ['Gopalganj', 'গোপালগঞ্জ', 'Gopalgonj'],
    ['Kishoreganj', 'কিশোরগঞ্জ', 'Kishoregonj', 'Kishorganj', 'Kishorgonj'],
    ['Madaripur', 'মাদারীপুর', 'মাদারিপুর'],
    ['Manikganj', 'মানিকগঞ্জ', 'Manikgonj'],
    ['Munshiganj', 'মুন্সীগঞ্জ', 'Munshigonj', 'Munsiganj', 'মুন্সিগঞ্জ'],
    ['Narayanganj', 'নারায়ণগঞ্জ', 'Narayangonj', 'নারায়নগঞ্জ'],
    ['Narsingdi', 'নরসিংদী', 'Narshingdi', 'Norsingdi', 'Narsinghdi', 'নরসিংদি'],
    ['Rajbari', 'রাজবাড়ী', 'রাজবাড়ি'],
    ['Shariatpur', 'শরীয়তপুর', 'Sariatpur', 'Shariyatpur', 'শরিয়তপুর'],
    ['Tangail', 'টাঙ্গাইল', 'টাংগাইল'],
  ],
  Khulna: [
    ['Bagerhat', 'বাগেরহাট', 'Bagherhat'],
    ['Chuadanga', 'চুয়াডাঙ্গা', 'চুয়াডাংগা'],
    ['Jashore', 'যশোর', 'Jessore', 'Joshore', 'Jashor'],
    ['Jhenaidah', 'ঝিনাইদহ', 'Jhenaidaha', 'Jhenidah', 'Jhinaidah', 'Jhenaida'],
    ['Khulna', 'খুলনা'],
    ['Kushtia', 'কুষ্টিয়া', 'Kustia'],
    ['Magura', 'মাগুরা'],
    ['Meherpur', 'মেহেরপুর'],
    ['Narail', 'নড়াইল', 'Norail'],
    ['Satkhira', 'সাতক্ষীরা', 'Shatkhira', 'সাতক্ষিরা'],
  ],
  Mymensingh: [
    ['Jamalpur', 'জামালপুর'],
    ['Mymensingh', 'ময়মনসিংহ', 'Mymensing', 'Maimansingh'],
    ['Netrokona', 'নেত্রকোণা', 'Netrakona', 'নেত্রকোনা'],
    ['Sherpur', 'শেরপুর'],
  ],
  Rajshahi: [
    ['Bogura', 'বগুড়া', 'Bogra'],
    [
      'Chapai Nawabganj',
      'চাঁপাইনবাবগঞ্জ',
      'Nawabganj',
      'Chapai Nababganj',
      'চাপাইনবাবগঞ্জ',
      'নবাবগঞ্জ',
    ],
    ['Joypurhat', 'জয়পুরহাট', 'Jaipurhat', 'Jaypurhat'],
    ['Naogaon', 'নওগাঁ', 'Noagaon', 'নওগা'],
    ['Natore', 'নাটোর', 'Nator'],
    ['Pabna', 'পাবনা'],
    ['Rajshahi', 'রাজশাহী', 'রাজশাহি'],
    ['Sirajganj', 'সিরাজগঞ্জ', 'Sirajgonj', 'Serajganj'],
  ],
  Rangpur: [
    ['Dinajpur', 'দিনাজপুর'],
    ['Gaibandha', 'গাইবান্ধা', 'Gaibanda'],
    ['Kurigram', 'কুড়িগ্রাম'],
    ['Lalmonirhat', 'লালমনিরহাট', 'Lalmanirhat'],
    ['Nilphamari', 'নীলফামারী', 'Nilfamari', 'নীলফামারি'],
    ['Panchagarh', 'পঞ্চগড়', 'Panchagar', 'Panchogarh'],
    ['Rangpur', 'রংপুর', 'Rongpur'],
    ['Thakurgaon', 'ঠাকুরগাঁও', 'ঠাকুরগাও'],
  ],
  Sylhet: [
    ['Habiganj', 'হবিগঞ্জ', 'Habigonj', 'Hobiganj', 'Hobigonj'],
    ['Moulvibazar', 'মৌলভীবাজার', 'Maulvibazar', 'Moulavibazar', 'Maulavibazar', 'মৌলভিবাজার'],
    ['Sunamganj', 'সুনামগঞ্জ', 'Sunamgonj'],
    ['Sylhet', 'সিলেট'],
  ],
};

function buildSlug(name) {
  return name.toLowerCase().replaceAll("'", '').replaceAll(' ', '-');
}

function buildDivisionId(name) {
  return `${buildSlug(name)}-division`;
}

/** The 64 districts, as `{ id, name, nameBn, aliases, divisionId }`. */
export const DISTRICTS = Object.entries(DISTRICT_NAMES_BY_DIVISION).flatMap(
  ([divisionName, entries]) =>
    entries.map(([name, nameBn, ...aliases]) => ({
      id: buildSlug(name),
      name,
      nameBn,
      aliases,
      divisionId: buildDivisionId(divisionName),
    })),
);

/** The 8 divisions, as `{ id, name, nameBn, aliases }`. Each has the names of its main district. */
export const DIVISIONS = DISTRICTS.filter(
  ({ name, divisionId }) => divisionId === buildDivisionId(name),
).map(({ divisionId, name, nameBn, aliases }) => ({
  id: divisionId,
  name,
  nameBn,
  aliases,
}));
