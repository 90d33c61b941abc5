import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Switch } from 'react-native-paper';
import { useIsFrozen } from '../../context/FreezeContext';
import { layout } from '../../design-system/layout';
import { colors, space, type Tone } from '../../design-system/tokens';
import { Hint } from './Field';
import { Icon, TintedIcon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
}

function RowContent({ icon, tone, title, detail }: RowProps): ReactNode {
  return (
    <>
      <TintedIcon name={icon} tone={tone} />
      <View style={layout.fill}>
        <Text variant="strong" color={tone === 'red' ? 'red' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        <Hint>{detail}</Hint>
      </View>
    </>
  );
}

export function InfoRow({ children, ...row }: RowProps & { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <RowContent {...row} />
      {children}
    </View>
  );
}

export function ActionRow({
  onPress,
  leadsOn,
  ...row
}: RowProps & { onPress(): void; leadsOn?: boolean }): ReactNode {
  return (
    <Touchable
      aria-label={[row.title, row.detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...row} />
      {leadsOn && <Icon name="chevron-right" />}
    </Touchable>
  );
}

/** A quieter row, for a list of things to do. */
export function MenuRow({
  icon,
  title,
  onPress,
}: Pick<RowProps, 'icon' | 'title'> & { onPress(): void }): ReactNode {
  return (
    <Touchable aria-label={title} onPress={onPress} style={layout.row}>
      <Icon name={icon} size={22} color={colors.textSoft} />
      <Text style={layout.fill}>{title}</Text>
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, disabled, onChange, ...row }: SwitchRowProps): ReactNode {
  const isFrozen = useIsFrozen();
  return (
    <View style={styles.row}>
      {/* The words toggle it too. Screen readers need only the switch. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[layout.row, layout.fill]}
      >
        <RowContent {...row} />
      </Touchable>
      <Switch
        accessibilityLabel={row.title}
        value={value}
        disabled={disabled || isFrozen}
        onValueChange={onChange}
        color={colors.text}
        trackColor={TRACK}
        hitSlop={space.sm}
        style={styles.switch}
      />
    </View>
  );
}

/** A card of rows with hairlines between them. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[layout.card, styles.card]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, position) => (
          <Fragment key={row.key}>
            {position > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const TRACK = { true: colors.accentFill, false: colors.outline };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  card: { paddingVertical: space.xs },
  switch: { marginVertical: space.md },
});
