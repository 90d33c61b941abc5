import type { Gender, Profile, Vehicle } from '@seatfolk/core';

export interface Login {
  email: string;
  profile: Profile;
}

// 555-0100 to 555-0199 are set aside for fiction, so no call from here reaches anyone.
function login(name: string, gender: Gender, line: number, vehicle: Vehicle | null = null): Login {
  return {
    email: `${name.split(' ')[0]?.toLowerCase()}@example.com`,
    profile: {
      name,
      gender,
      vehicle,
      phone: `+12025550${100 + line}`,
      whatsapp: true,
      role: vehicle ? 'driver' : 'passenger',
      pushEnabled: true,
    },
  };
}

export const LOGINS = {
  asha: login('Asha Nair', 'female', 1),
  meera: login('Meera Rao', 'female', 2),
  kabir: login('Kabir Shah', 'male', 3),
  ravi: login('Ravi Kumar', 'male', 4, { make: 'Maruti Dzire', plate: 'KA 00 AA 0005', seats: 5 }),
  imran: login('Imran Sheikh', 'male', 5, {
    make: 'Toyota Innova',
    plate: 'KA 00 AA 0007',
    seats: 7,
  }),
};
