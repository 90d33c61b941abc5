import { yupResolver } from '@hookform/resolvers/yup';
import {
  CAR_SIZES,
  profileSchemaFor,
  readPhone,
  type Gender,
  type ProfileInput,
  type Role,
  type User,
} from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useAccount, useSession } from '../../context/SessionContext';
import { layout } from '../../design-system/layout';
import { showRefusal } from '../../utils/formErrors';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Field, type FieldProps } from '../common/Field';
import { Failure } from '../common/Callout';
import { RowCard, SwitchRow } from '../common/Rows';
import { ActionBar, Body } from '../common/Screen';
import { FormTextField } from '../common/TextField';
import { Tiles, type TileOption } from '../common/Tiles';

const GENDERS: TileOption<Gender>[] = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other' },
  { value: 'prefer_not_to_say', label: 'Prefer not to say' },
];
const ROLES: TileOption<Role>[] = [
  { value: 'passenger', label: 'Passenger' },
  { value: 'driver', label: 'Driver' },
];
const VEHICLE_SEATS = CAR_SIZES.map((seats) => ({ value: seats, label: `${seats} seats` }));

function ChoiceField({
  name,
  options,
  ...field
}: FieldProps & { name: string; options: TileOption<string | number>[] }): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController<Record<string, string | number>>({ name });
  return (
    <Field {...field} error={fieldState.error?.message}>
      <Tiles label={field.label} columns={2} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

function Initials(): ReactNode {
  const name = useWatch<ProfileInput, 'name'>({ name: 'name' });
  return (
    <View style={layout.centred}>
      <Avatar isYou name={name} size={72} />
    </View>
  );
}

function ContactFields(): ReactNode {
  const phone = readPhone(useWatch<ProfileInput, 'phone'>({ name: 'phone' }), useDevice().region);
  const {
    field: { value, onChange },
  } = useController<ProfileInput, 'whatsapp'>({ name: 'whatsapp' });
  return (
    <>
      <FormTextField
        name="phone"
        label="Phone number"
        inputMode="tel"
        autoComplete="tel"
        hint={`${phone ? `Will be saved as ${phone}. ` : ''}Only people on your rides see it.`}
      />
      <RowCard>
        <SwitchRow
          icon="whatsapp"
          tone="green"
          title="WhatsApp"
          detail="They can message this number"
          value={value}
          onChange={onChange}
        />
      </RowCard>
    </>
  );
}

function VehicleFields(): ReactNode {
  if (useWatch<ProfileInput, 'role'>({ name: 'role' }) !== 'driver') return null;
  return (
    <>
      <FormTextField name="vehicle.make" label="Vehicle make" autoCapitalize="words" />
      <FormTextField
        name="vehicle.plate"
        label="Number plate"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceField name="vehicle.seats" label="Seats, with yours" options={VEHICLE_SEATS} />
    </>
  );
}

interface Props {
  submitLabel: string;
  onSaved(user: User): void;
  /** Rendered inside the form, below its fields. */
  children?: ReactNode;
}

export function ProfileForm({ submitLabel, onSaved, children }: Props): ReactNode {
  const { region } = useDevice();
  const { api } = useSession();
  const { profile } = useAccount().user;
  const [resolver] = useState(() => yupResolver(profileSchemaFor(region)));
  const form = useForm({
    resolver,
    defaultValues: {
      name: profile?.name ?? '',
      phone: profile?.phone ?? '',
      whatsapp: profile?.whatsapp ?? true,
      gender: profile?.gender,
      role: profile?.role ?? 'passenger',
      vehicle: profile?.vehicle ?? { make: '', plate: '', seats: 5 },
    },
  });
  const { errors, isSubmitting } = form.formState;
  const save = form.handleSubmit((values) =>
    api.account.saveProfile(values).then(onSaved, (error: unknown) => showRefusal(form, error)),
  );
  // A wrong field may be scrolled out of sight.
  const problem =
    errors.root?.message ??
    (Object.keys(errors).length > 0 && 'Not saved yet. Check the fields marked in red.');

  return (
    <FormProvider {...form}>
      <Body>
        <Initials />
        <FormTextField name="name" label="Name" autoComplete="name" autoCapitalize="words" />
        <ContactFields />
        <ChoiceField
          name="gender"
          label="Gender"
          options={GENDERS}
          hint="Never shown to others. Women can create and join girls-only rides."
        />
        <ChoiceField
          name="role"
          label="Role"
          options={ROLES}
          hint="Drivers accept rides, and can still travel as passengers."
        />
        <VehicleFields />
        {children}
      </Body>
      <ActionBar>
        <Failure error={problem} />
        <Button label={submitLabel} busy={isSubmitting} onPress={save} />
      </ActionBar>
    </FormProvider>
  );
}
