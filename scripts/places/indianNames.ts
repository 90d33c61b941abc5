// Model-compiled. GeoNames lists former names too, but unmarked among dozens of transliterations.

/** Each city's present name, then the others that people and the open data use. */
const CITY_NAMES = `
  Ahilyanagar|Ahmednagar|Ahmadnagar, Ahmedabad|Amdavad, Alappuzha|Alleppey, Ayodhya|Ajodhya,
  Ballari|Bellary, Bardhaman|Burdwan|Barddhaman, Bathinda|Bhatinda, Belagavi|Belgaum,
  Bengaluru|Bangalore, Bhubaneswar|Bhubaneshwar, Chennai|Madras, Chikkaballapura|Chik Ballapur,
  Chikkamagaluru|Chikmagalur, Dehradun|Dehra Dun, Delhi|New Delhi, Dharamshala|Dharamsala,
  Dhule|Dhulia, Gurugram|Gurgaon, Guwahati|Gauhati, Hosapete|Hospet, Howrah|Haora, Hubballi|Hubli,
  Jalandhar|Jullundur, Kadapa|Cuddapah, Kalaburagi|Gulbarga, Kannur|Cannanore,
  Kochi|Cochin|Ernakulam, Kolkata|Calcutta, Kollam|Quilon, Kozhikode|Calicut, Kullu|Kulu,
  Mangaluru|Mangalore, Margao|Madgaon, Mumbai|Bombay, Mysuru|Mysore, Nainital|Naini Tal,
  Narmadapuram|Hoshangabad, Nashik|Nasik, Ooty|Udhagamandalam, Palakkad|Palghat, Panaji|Panjim,
  Prayagraj|Allahabad, Puducherry|Pondicherry|Pondy, Pune|Poona, Purnia|Purnea,
  Rajahmundry|Rajamahendravaram, Rourkela|Raurkela, Shimla|Simla, Shivamogga|Shimoga,
  Sri Vijaya Puram|Port Blair, Thanjavur|Tanjore, Theni|Teni, Thiruvananthapuram|Trivandrum,
  Thoothukudi|Tuticorin, Thrissur|Trichur, Tiruchirappalli|Trichy, Tumakuru|Tumkur,
  Vadodara|Baroda, Varanasi|Banaras|Benares|Kashi, Vijayapura|Bijapur, Vijayawada|Bezawada,
  Visakhapatnam|Vizag`;

const NAMES_BY_NAME = new Map(
  CITY_NAMES.split(',').flatMap((city) => {
    const names = city.trim().split('|');
    return names.map((name) => [name.toLowerCase(), names]);
  }),
);

/** Official names that GeoNames lacks, by its id, since other towns share the name in use. */
export const OFFICIAL_NAMES: Record<string, string> = {
  1261012: 'Dharashiv', // Osmanabad
  1278149: 'Chhatrapati Sambhajinagar', // Aurangabad
};

export interface CityNames {
  present: string;
  others: string[];
}

export function indianCityNames(name: string): CityNames {
  const [present = name, ...others] = NAMES_BY_NAME.get(name.toLowerCase()) ?? [];
  return { present, others };
}

const INSTITUTES = new Map([
  ['AIIMS', 'All India Institute of Medical Sciences'],
  ['IIM', 'Indian Institute of Management'],
  ['IISER', 'Indian Institute of Science Education and Research'],
  ['IIT', 'Indian Institute of Technology'],
  ['NIT', 'National Institute of Technology'],
]);

/** "IIT Delhi" in full, or null for a name that starts with no such initials. */
export function instituteInFull(name: string): string | null {
  const [initials = '', ...rest] = name.split(' ');
  const institute = INSTITUTES.get(initials);
  return institute ? [institute, ...rest].join(' ') : null;
}

/** By GeoNames' first-level administrative code. */
export const INDIAN_STATES: Record<number, string> = {
  1: 'Andaman and Nicobar',
  2: 'Andhra Pradesh',
  3: 'Assam',
  5: 'Chandigarh',
  7: 'Delhi',
  9: 'Gujarat',
  10: 'Haryana',
  11: 'Himachal Pradesh',
  12: 'Jammu and Kashmir',
  13: 'Kerala',
  14: 'Lakshadweep',
  16: 'Maharashtra',
  17: 'Manipur',
  18: 'Meghalaya',
  19: 'Karnataka',
  20: 'Nagaland',
  21: 'Odisha',
  22: 'Puducherry',
  23: 'Punjab',
  24: 'Rajasthan',
  25: 'Tamil Nadu',
  26: 'Tripura',
  28: 'West Bengal',
  29: 'Sikkim',
  30: 'Arunachal Pradesh',
  31: 'Mizoram',
  33: 'Goa',
  34: 'Bihar',
  35: 'Madhya Pradesh',
  36: 'Uttar Pradesh',
  37: 'Chhattisgarh',
  38: 'Jharkhand',
  39: 'Uttarakhand',
  40: 'Telangana',
  41: 'Ladakh',
};
