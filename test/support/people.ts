import type { Profile } from '@seatfolk/core';
import type { Login } from '../../dev/logins';
import type { Person } from './person';

// 555-0100 to 555-0199 are set aside for fiction in every area code.
const AREA_CODES = [202, 212, 213, 312, 415, 503, 617, 702, 713, 808];

let serial = 0;

export function newEmail(): string {
  return `rider${++serial}@example.com`;
}

/** Someone whose name, email and phone can be told from their neighbours' in any text. */
export function newLogin(changes: Partial<Profile> = {}): Login {
  const email = newEmail();
  const areaCode = AREA_CODES[Math.floor(serial / 100) % AREA_CODES.length];
  return {
    email,
    profile: {
      name: `Rider ${serial} Rao`,
      phone: `+1${areaCode}5550${100 + (serial % 100)}`,
      whatsapp: true,
      gender: 'female',
      role: 'passenger',
      vehicle: null,
      pushEnabled: true,
      ...changes,
    },
  };
}

export function driving(seats: 5 | 7 = 7): Pick<Profile, 'role' | 'vehicle'> {
  return { role: 'driver', vehicle: { make: 'Innova', plate: `KA ${++serial} ZZ`, seats } };
}

/** Each call makes a new account. */
export function peopleFrom(signIn: (login: Login) => Promise<Person>) {
  const person = (changes?: Partial<Profile>) => signIn(newLogin(changes));
  return {
    person,
    woman: () => person(),
    man: () => person({ gender: 'male' }),
    /** A man with a car. */
    driver: (seats: 5 | 7 = 7) => person({ gender: 'male', ...driving(seats) }),
  };
}

export type People = ReturnType<typeof peopleFrom>;
