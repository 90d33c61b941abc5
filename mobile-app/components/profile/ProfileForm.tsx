import {
  CAR_SIZES,
  profileChanges,
  type Gender,
  type ProfileInput,
  type Role,
} from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useAccount, useSession } from '../../context/SessionContext';
import { layout } from '../../design-system/layout';
import { useChangesToSend } from '../../hooks/useChangesToSend';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Field, type FieldProps } from '../common/Field';
import { FormBar, FormBody } from '../common/Form';
import { RowCard, SwitchRow } from '../common/Rows';
import { FormTextField } from '../common/TextField';
import { Tiles, type TileOption } from '../common/Tiles';
import { PhoneField } from './PhoneField';
import { useProfileForm } from './useProfileForm';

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
  const {
    field: { value, onChange },
  } = useController<ProfileInput, 'whatsapp'>({ name: 'whatsapp' });
  return (
    <>
      <PhoneField />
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
  onSaved?(): void;
  /** Rendered inside the form, below its fields. */
  children?: ReactNode;
}

export function ProfileForm({ submitLabel, onSaved, children }: Props): ReactNode {
  const { api } = useSession();
  const account = useAccount();
  const [start] = useState(account.user.profile);
  const form = useProfileForm(start);
  const changesToSend = useChangesToSend<ProfileInput>();
  const { submit, isBusy } = useFormSubmission(form, async (wanted) => {
    // Only what was changed, so that an edit made on another phone is not undone.
    await account.save(
      start
        ? api.account.editProfile(changesToSend(wanted, profileChanges(start, wanted)))
        : api.account.saveProfile(wanted),
    );
    onSaved?.();
  });

  return (
    <FormProvider {...form}>
      <FormBody>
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
      </FormBody>
      <FormBar>
        <Button label={submitLabel} busy={isBusy} onPress={submit} />
      </FormBar>
    </FormProvider>
  );
}
