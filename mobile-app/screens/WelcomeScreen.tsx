import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { Failure } from '../components/common/Callout';
import { Mark } from '../components/common/Mark';
import { Body, ScreenFrame } from '../components/common/Screen';
import { SiteLinks } from '../components/common/SiteLinks';
import { Text } from '../components/common/Text';
import { useDevice } from '../context/DeviceContext';
import { useEntrance } from '../context/SessionContext';
import { layout } from '../design-system/layout';
import { space } from '../design-system/tokens';
import type { Passkeys } from '../device/types';
import { useSubmission } from '../hooks/useSubmission';
import type { ScreenProps } from '../navigation/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { passkeys } = useDevice();
  const { auth, enter } = useEntrance();
  const { submit, isBusy, error } = useSubmission(async (available: Passkeys) => {
    const signIn = await auth.signInWithPasskey(available);
    if (signIn) await enter(signIn);
  });

  return (
    <ScreenFrame>
      <Body>
        <View style={[layout.centred, styles.hero]}>
          <Mark size={104} />
          <Text role="heading" variant="display">
            Seatfolk
          </Text>
          <Text centred color="textSoft">
            Share a cab with people going your way.{'\n'}Pay less, and take a car off the road.
          </Text>
        </View>
        <Failure error={error} />
        <Button
          label="Continue with email"
          icon="email-outline"
          onPress={() => navigation.navigate('Email')}
        />
        {passkeys && (
          <Button
            label="Sign in with a passkey"
            icon="fingerprint"
            kind="secondary"
            busy={isBusy}
            onPress={() => submit(passkeys)}
          />
        )}
        <SiteLinks />
      </Body>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: space.md, paddingVertical: space.xxl },
});
