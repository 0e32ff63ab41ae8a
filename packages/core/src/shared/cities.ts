export type City = {
  slug: string;
  name: string;
  /** ISO 3166 code, such as "US". */
  country: string;
  lat: number;
  lng: number;
  timeZone: string;
  currency: string;
};

type Row = [
  slug: string,
  name: string,
  country: string,
  lat: number,
  lng: number,
  timeZone: string,
  currency: string,
];

const ROWS: Row[] = [
  ['accra', 'Accra', 'GH', 5.6037, -0.187, 'Africa/Accra', 'GHS'],
  ['adelaide', 'Adelaide', 'AU', -34.9285, 138.6007, 'Australia/Adelaide', 'AUD'],
  ['amsterdam', 'Amsterdam', 'NL', 52.3676, 4.9041, 'Europe/Amsterdam', 'EUR'],
  ['athens', 'Athens', 'GR', 37.9838, 23.7275, 'Europe/Athens', 'EUR'],
  ['atlanta', 'Atlanta', 'US', 33.749, -84.388, 'America/New_York', 'USD'],
  ['auckland', 'Auckland', 'NZ', -36.8509, 174.7645, 'Pacific/Auckland', 'NZD'],
  ['austin', 'Austin', 'US', 30.2672, -97.7431, 'America/Chicago', 'USD'],
  ['bali', 'Bali', 'ID', -8.6913, 115.1682, 'Asia/Makassar', 'IDR'],
  ['bangkok', 'Bangkok', 'TH', 13.7563, 100.5018, 'Asia/Bangkok', 'THB'],
  ['barcelona', 'Barcelona', 'ES', 41.3874, 2.1686, 'Europe/Madrid', 'EUR'],
  ['beijing', 'Beijing', 'CN', 39.9042, 116.4074, 'Asia/Shanghai', 'CNY'],
  ['belgrade', 'Belgrade', 'RS', 44.8125, 20.4612, 'Europe/Belgrade', 'RSD'],
  ['bengaluru', 'Bengaluru', 'IN', 12.9716, 77.5946, 'Asia/Kolkata', 'INR'],
  ['berlin', 'Berlin', 'DE', 52.52, 13.405, 'Europe/Berlin', 'EUR'],
  ['bogota', 'Bogotá', 'CO', 4.711, -74.0721, 'America/Bogota', 'COP'],
  ['boston', 'Boston', 'US', 42.3601, -71.0589, 'America/New_York', 'USD'],
  ['brisbane', 'Brisbane', 'AU', -27.4698, 153.0251, 'Australia/Brisbane', 'AUD'],
  ['brussels', 'Brussels', 'BE', 50.8503, 4.3517, 'Europe/Brussels', 'EUR'],
  ['bucharest', 'Bucharest', 'RO', 44.4268, 26.1025, 'Europe/Bucharest', 'RON'],
  ['budapest', 'Budapest', 'HU', 47.4979, 19.0402, 'Europe/Budapest', 'HUF'],
  ['buenos-aires', 'Buenos Aires', 'AR', -34.6037, -58.3816, 'America/Argentina/Buenos_Aires', 'ARS'],
  ['cairo', 'Cairo', 'EG', 30.0444, 31.2357, 'Africa/Cairo', 'EGP'],
  ['cancun', 'Cancún', 'MX', 21.1619, -86.8515, 'America/Cancun', 'MXN'],
  ['cape-town', 'Cape Town', 'ZA', -33.9249, 18.4241, 'Africa/Johannesburg', 'ZAR'],
  ['cartagena', 'Cartagena', 'CO', 10.391, -75.4794, 'America/Bogota', 'COP'],
  ['chicago', 'Chicago', 'US', 41.8781, -87.6298, 'America/Chicago', 'USD'],
  ['copenhagen', 'Copenhagen', 'DK', 55.6761, 12.5683, 'Europe/Copenhagen', 'DKK'],
  ['dallas', 'Dallas', 'US', 32.7767, -96.797, 'America/Chicago', 'USD'],
  ['delhi', 'Delhi', 'IN', 28.6139, 77.209, 'Asia/Kolkata', 'INR'],
  ['denver', 'Denver', 'US', 39.7392, -104.9903, 'America/Denver', 'USD'],
  ['detroit', 'Detroit', 'US', 42.3314, -83.0458, 'America/Detroit', 'USD'],
  ['dubai', 'Dubai', 'AE', 25.2048, 55.2708, 'Asia/Dubai', 'AED'],
  ['dublin', 'Dublin', 'IE', 53.3498, -6.2603, 'Europe/Dublin', 'EUR'],
  ['glasgow', 'Glasgow', 'GB', 55.8642, -4.2518, 'Europe/London', 'GBP'],
  ['guadalajara', 'Guadalajara', 'MX', 20.6597, -103.3496, 'America/Mexico_City', 'MXN'],
  ['hamburg', 'Hamburg', 'DE', 53.5511, 9.9937, 'Europe/Berlin', 'EUR'],
  ['helsinki', 'Helsinki', 'FI', 60.1699, 24.9384, 'Europe/Helsinki', 'EUR'],
  ['ho-chi-minh-city', 'Ho Chi Minh City', 'VN', 10.7769, 106.7009, 'Asia/Ho_Chi_Minh', 'VND'],
  ['hong-kong', 'Hong Kong', 'HK', 22.2819, 114.1582, 'Asia/Hong_Kong', 'HKD'],
  ['honolulu', 'Honolulu', 'US', 21.3069, -157.8583, 'Pacific/Honolulu', 'USD'],
  ['houston', 'Houston', 'US', 29.7604, -95.3698, 'America/Chicago', 'USD'],
  ['ibiza', 'Ibiza', 'ES', 38.9067, 1.4206, 'Europe/Madrid', 'EUR'],
  ['istanbul', 'Istanbul', 'TR', 41.0082, 28.9784, 'Europe/Istanbul', 'TRY'],
  ['jakarta', 'Jakarta', 'ID', -6.2088, 106.8456, 'Asia/Jakarta', 'IDR'],
  ['johannesburg', 'Johannesburg', 'ZA', -26.2041, 28.0473, 'Africa/Johannesburg', 'ZAR'],
  ['kampala', 'Kampala', 'UG', 0.3476, 32.5825, 'Africa/Kampala', 'UGX'],
  ['kingston', 'Kingston', 'JM', 17.9712, -76.7936, 'America/Jamaica', 'JMD'],
  ['kuala-lumpur', 'Kuala Lumpur', 'MY', 3.139, 101.6869, 'Asia/Kuala_Lumpur', 'MYR'],
  ['lagos', 'Lagos', 'NG', 6.5244, 3.3792, 'Africa/Lagos', 'NGN'],
  ['las-vegas', 'Las Vegas', 'US', 36.1699, -115.1398, 'America/Los_Angeles', 'USD'],
  ['lima', 'Lima', 'PE', -12.0464, -77.0428, 'America/Lima', 'PEN'],
  ['lisbon', 'Lisbon', 'PT', 38.7223, -9.1393, 'Europe/Lisbon', 'EUR'],
  ['london', 'London', 'GB', 51.5074, -0.1278, 'Europe/London', 'GBP'],
  ['los-angeles', 'Los Angeles', 'US', 34.0522, -118.2437, 'America/Los_Angeles', 'USD'],
  ['madrid', 'Madrid', 'ES', 40.4168, -3.7038, 'Europe/Madrid', 'EUR'],
  ['manchester', 'Manchester', 'GB', 53.4808, -2.2426, 'Europe/London', 'GBP'],
  ['manila', 'Manila', 'PH', 14.5995, 120.9842, 'Asia/Manila', 'PHP'],
  ['marrakesh', 'Marrakesh', 'MA', 31.6295, -7.9811, 'Africa/Casablanca', 'MAD'],
  ['medellin', 'Medellín', 'CO', 6.2442, -75.5812, 'America/Bogota', 'COP'],
  ['melbourne', 'Melbourne', 'AU', -37.8136, 144.9631, 'Australia/Melbourne', 'AUD'],
  ['mexico-city', 'Mexico City', 'MX', 19.4326, -99.1332, 'America/Mexico_City', 'MXN'],
  ['miami', 'Miami', 'US', 25.7617, -80.1918, 'America/New_York', 'USD'],
  ['milan', 'Milan', 'IT', 45.4642, 9.19, 'Europe/Rome', 'EUR'],
  ['monaco', 'Monaco', 'MC', 43.7384, 7.4246, 'Europe/Monaco', 'EUR'],
  ['montevideo', 'Montevideo', 'UY', -34.9011, -56.1645, 'America/Montevideo', 'UYU'],
  ['montreal', 'Montréal', 'CA', 45.5019, -73.5674, 'America/Toronto', 'CAD'],
  ['mumbai', 'Mumbai', 'IN', 19.076, 72.8777, 'Asia/Kolkata', 'INR'],
  ['munich', 'Munich', 'DE', 48.1351, 11.582, 'Europe/Berlin', 'EUR'],
  ['mykonos', 'Mykonos', 'GR', 37.4467, 25.3289, 'Europe/Athens', 'EUR'],
  ['nairobi', 'Nairobi', 'KE', -1.2921, 36.8219, 'Africa/Nairobi', 'KES'],
  ['nashville', 'Nashville', 'US', 36.1627, -86.7816, 'America/Chicago', 'USD'],
  ['new-orleans', 'New Orleans', 'US', 29.9511, -90.0715, 'America/Chicago', 'USD'],
  ['new-york', 'New York', 'US', 40.7128, -74.006, 'America/New_York', 'USD'],
  ['osaka', 'Osaka', 'JP', 34.6937, 135.5023, 'Asia/Tokyo', 'JPY'],
  ['oslo', 'Oslo', 'NO', 59.9139, 10.7522, 'Europe/Oslo', 'NOK'],
  ['panama-city', 'Panama City', 'PA', 8.9824, -79.5199, 'America/Panama', 'USD'],
  ['paris', 'Paris', 'FR', 48.8566, 2.3522, 'Europe/Paris', 'EUR'],
  ['perth', 'Perth', 'AU', -31.9523, 115.8613, 'Australia/Perth', 'AUD'],
  ['philadelphia', 'Philadelphia', 'US', 39.9526, -75.1652, 'America/New_York', 'USD'],
  ['phoenix', 'Phoenix', 'US', 33.4484, -112.074, 'America/Phoenix', 'USD'],
  ['prague', 'Prague', 'CZ', 50.0755, 14.4378, 'Europe/Prague', 'CZK'],
  ['reykjavik', 'Reykjavík', 'IS', 64.1466, -21.9426, 'Atlantic/Reykjavik', 'ISK'],
  ['rio-de-janeiro', 'Rio de Janeiro', 'BR', -22.9068, -43.1729, 'America/Sao_Paulo', 'BRL'],
  ['rome', 'Rome', 'IT', 41.9028, 12.4964, 'Europe/Rome', 'EUR'],
  ['san-diego', 'San Diego', 'US', 32.7157, -117.1611, 'America/Los_Angeles', 'USD'],
  ['san-francisco', 'San Francisco', 'US', 37.7749, -122.4194, 'America/Los_Angeles', 'USD'],
  ['san-juan', 'San Juan', 'PR', 18.4655, -66.1057, 'America/Puerto_Rico', 'USD'],
  ['santiago', 'Santiago', 'CL', -33.4489, -70.6693, 'America/Santiago', 'CLP'],
  ['sao-paulo', 'São Paulo', 'BR', -23.5505, -46.6333, 'America/Sao_Paulo', 'BRL'],
  ['seattle', 'Seattle', 'US', 47.6062, -122.3321, 'America/Los_Angeles', 'USD'],
  ['seoul', 'Seoul', 'KR', 37.5665, 126.978, 'Asia/Seoul', 'KRW'],
  ['shanghai', 'Shanghai', 'CN', 31.2304, 121.4737, 'Asia/Shanghai', 'CNY'],
  ['singapore', 'Singapore', 'SG', 1.2903, 103.852, 'Asia/Singapore', 'SGD'],
  ['stockholm', 'Stockholm', 'SE', 59.3293, 18.0686, 'Europe/Stockholm', 'SEK'],
  ['sydney', 'Sydney', 'AU', -33.8688, 151.2093, 'Australia/Sydney', 'AUD'],
  ['taipei', 'Taipei', 'TW', 25.033, 121.5654, 'Asia/Taipei', 'TWD'],
  ['tbilisi', 'Tbilisi', 'GE', 41.7151, 44.8271, 'Asia/Tbilisi', 'GEL'],
  ['tel-aviv', 'Tel Aviv', 'IL', 32.0853, 34.7818, 'Asia/Jerusalem', 'ILS'],
  ['tokyo', 'Tokyo', 'JP', 35.6762, 139.7303, 'Asia/Tokyo', 'JPY'],
  ['toronto', 'Toronto', 'CA', 43.6532, -79.3832, 'America/Toronto', 'CAD'],
  ['vancouver', 'Vancouver', 'CA', 49.2827, -123.1207, 'America/Vancouver', 'CAD'],
  ['vienna', 'Vienna', 'AT', 48.2082, 16.3738, 'Europe/Vienna', 'EUR'],
  ['warsaw', 'Warsaw', 'PL', 52.2297, 21.0122, 'Europe/Warsaw', 'PLN'],
  ['washington', 'Washington', 'US', 38.9072, -77.0369, 'America/New_York', 'USD'],
  ['wellington', 'Wellington', 'NZ', -41.2866, 174.7756, 'Pacific/Auckland', 'NZD'],
  ['zurich', 'Zürich', 'CH', 47.3769, 8.5417, 'Europe/Zurich', 'CHF'],
];

/** The home city of someone who has not chosen one. */
export const DEFAULT_CITY = 'chicago';

/** In alphabetical order. */
export const CITIES: readonly City[] = ROWS.map(([slug, name, country, lat, lng, timeZone, currency]) => ({
  slug,
  name,
  country,
  lat,
  lng,
  timeZone,
  currency,
}));

const BY_SLUG = new Map(CITIES.map((city) => [city.slug, city]));

export function findCity(slug: string): City | undefined {
  return BY_SLUG.get(slug);
}
