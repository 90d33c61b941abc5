import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import { asciiDigits, visibleOnly } from './text';

/** The number in E.164, or null. With a country, its national spellings are read too. */
export function readPhone(typed: string, country?: string | null): string | null {
  const home = country && isSupportedCountry(country) ? country : undefined;
  const number = parsePhoneNumberFromString(visibleOnly(asciiDigits(typed)), home);
  return number?.isValid() ? number.number : null;
}

/** Such as `+91`. */
export function callingCodeOf(country: string | null): string | null {
  return country && isSupportedCountry(country) ? `+${getCountryCallingCode(country)}` : null;
}

export function splitPhone(phone: string): { country: string | null; national: string } {
  const number = parsePhoneNumberFromString(phone);
  return number?.country
    ? { country: number.country, national: number.nationalNumber }
    : { country: null, national: phone };
}
