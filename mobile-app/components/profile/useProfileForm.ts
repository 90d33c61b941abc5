import { yupResolver } from '@hookform/resolvers/yup';
import {
  profileSchema,
  readPhone,
  splitPhone,
  type Profile,
  type ProfileInput,
} from '@seatfolk/core';
import { useState } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { useDevice } from '../../context/DeviceContext';
import type { Device } from '../../device/types';
import { countryOfZone } from '../../services/places/countries';

type ProfileValues = Partial<ProfileInput> & { phone: string; country: string | null };

function startingValues(profile: Profile | null, device: Device): ProfileValues {
  const { country, national } = splitPhone(profile?.phone ?? '');
  return {
    name: profile?.name ?? '',
    phone: national,
    // The zone says where a phone is. Its region often says only which English it speaks.
    country: country ?? countryOfZone(device.timeZone()) ?? device.region,
    whatsapp: profile?.whatsapp ?? true,
    gender: profile?.gender,
    role: profile?.role ?? 'passenger',
    vehicle: profile?.vehicle ?? { make: '', plate: '', seats: 5 },
  };
}

// The form starts with no gender, which the schema's own type does not allow for.
const resolve = yupResolver(profileSchema) as unknown as Resolver<
  ProfileValues,
  unknown,
  ProfileInput
>;

export function useProfileForm(
  profile: Profile | null,
): UseFormReturn<ProfileValues, unknown, ProfileInput> {
  const device = useDevice();
  const [defaultValues] = useState(() => startingValues(profile, device));
  return useForm<ProfileValues, unknown, ProfileInput>({
    defaultValues,
    resolver: (values, context, options) =>
      resolve(
        { ...values, phone: readPhone(values.phone, values.country) ?? '' },
        context,
        options,
      ),
  });
}
