import { expect, jest, test } from '@jest/globals';
import { loadPasskeys } from '../../../mobile-app/device/passkeys';
import { messageOf } from '../../../mobile-app/services/api/client';

const native = {
  isSupported: jest.fn(() => true),
  create: jest.fn<() => Promise<object>>(),
  get: jest.fn<() => Promise<object>>(),
};

function passkeysOn(nativeModule: typeof native | undefined) {
  globalThis.expo.modules.ReactNativePasskeys = nativeModule;
  return loadPasskeys();
}

function failingWith(code: string, message: string) {
  const error = Object.assign(new Error(message), { code });
  native.create.mockRejectedValue(error);
  native.get.mockRejectedValue(error);
  return passkeysOn(native)!;
}

test('there are no passkeys without the native module, or on a system that is too old', () => {
  expect(passkeysOn(undefined)).toBeNull();
  native.isSupported.mockReturnValueOnce(false);
  expect(passkeysOn(native)).toBeNull();
});

test('the server’s options reach the system, and its answer comes back', async () => {
  const answer = { id: 'key', response: { clientDataJSON: 'e30' } };
  for (const call of ['create', 'get'] as const) {
    native[call].mockResolvedValue(answer);
    expect(await passkeysOn(native)![call]({ challenge: 'abc' })).toMatchObject(answer);
    expect(native[call]).toHaveBeenLastCalledWith({ challenge: 'abc' });
  }
});

// The codes and messages are those in react-native-passkeys' Swift and Kotlin.
test.each([
  ['ERR_USER_CANCELLED', 'User cancelled the passkey interaction'],
  ['Passkey Get', 'UserCancelled'],
  ['Passkey Create', 'DomError: NotAllowedError - Unknown error'],
])('%s "%s" is a closed prompt, and no error', async (code, message) => {
  const passkeys = failingWith(code, message);
  expect(await passkeys.create({})).toBeNull();
  expect(await passkeys.get({})).toBeNull();
});

test.each([
  ['Passkey Get', 'NoCredentials', 'This phone has no Seatfolk passkey'],
  ['Passkey Create', 'DomError: InvalidStateError - Unknown error', 'already has a passkey'],
  ['ERR_BIOMETRIC', 'Biometrics must be enabled', 'Set up Face ID'],
  ['Passkey Get', 'Interrupted', 'Something went wrong'],
])('%s "%s" is shown as "%s"', async (code, message, shown) => {
  expect(await failingWith(code, message).get({}).catch(messageOf)).toContain(shown);
});
