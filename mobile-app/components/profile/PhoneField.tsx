import { callingCodeOf, readPhone, splitPhone } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { layout } from '../../design-system/layout';
import { COUNTRIES } from '../../services/places/countries';
import { Button } from '../common/Button';
import { Field, Hint } from '../common/Field';
import { MenuRow } from '../common/Rows';
import { Sheet } from '../common/Sheet';
import { Input } from '../common/TextField';

const MOST_SHOWN = 20;

interface PhoneValues {
  phone: string;
  country: string | null;
}

function CountrySheet({
  onChoose,
  onClose,
}: {
  onChoose(country: string): void;
  onClose(): void;
}): ReactNode {
  const [typed, setTyped] = useState('');
  const wanted = typed.trim().toLowerCase();
  const found = COUNTRIES.map(({ code, name }) => ({
    code,
    title: `${name} (${callingCodeOf(code)})`,
  }))
    .map((country) => ({ ...country, at: country.title.toLowerCase().indexOf(wanted) }))
    .filter(({ at, code }) => at >= 0 || code.toLowerCase() === wanted)
    .sort((a, b) => a.at - b.at);
  return (
    <Sheet title="Country code" onClose={onClose}>
      <Input
        label="Search countries"
        placeholder="Country or code"
        autoFocus
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <View>
        {found.slice(0, MOST_SHOWN).map(({ code, title }) => (
          <MenuRow key={code} icon="earth" title={title} onPress={() => onChoose(code)} />
        ))}
      </View>
      {found.length === 0 && <Hint>No country by that name. They are listed in English.</Hint>}
      {found.length > MOST_SHOWN && <Hint>Type to find the others.</Hint>}
    </Sheet>
  );
}

export function PhoneField(): ReactNode {
  const { field: phone, fieldState } = useController<PhoneValues, 'phone'>({ name: 'phone' });
  const { field: country } = useController<PhoneValues, 'country'>({
    name: 'country',
    rules: { deps: 'phone' },
  });
  const [isChoosing, setIsChoosing] = useState(false);
  const number = readPhone(phone.value, country.value);
  // A number that is typed with its own code overrules the chosen one.
  const shown = (number && splitPhone(number).country) || country.value;
  const code = callingCodeOf(shown);

  return (
    <Field
      label="Phone number"
      error={fieldState.error?.message}
      hint={`${number ? `Will be saved as ${number}. ` : ''}Only people on your rides see it.`}
    >
      <View style={layout.tightRow}>
        <Button
          kind="secondary"
          icon="chevron-down"
          label={code ? `${shown} ${code}` : 'Country'}
          onPress={() => setIsChoosing(true)}
        />
        <View style={layout.fill}>
          <Input
            label="Phone number"
            inputMode="tel"
            autoComplete="tel"
            isWrong={fieldState.invalid}
            value={phone.value}
            onChangeText={phone.onChange}
          />
        </View>
      </View>
      {isChoosing && (
        <CountrySheet
          onChoose={(chosen) => {
            country.onChange(chosen);
            setIsChoosing(false);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Field>
  );
}
