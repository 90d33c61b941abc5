import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { ok } from './http';
import type { Person } from './person';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

/** What a test may make the authenticator get wrong. */
interface Circumstances {
  origin?: string;
  rpId?: string;
  verified?: boolean;
  counter?: number;
}

type Options = { challenge: unknown };

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const text = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const cborMap = (entries: Iterable<[string | number, Parameters<typeof isoCBOR.encode>[0]]>) =>
  isoCBOR.encode(new Map(entries));

function clientData(
  type: string,
  { challenge }: Options,
  { origin = 'http://localhost' }: Circumstances,
) {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

// The counter stays 0 as a synced passkey's does, so only the challenge can stop a replay.
function authenticatorData(
  { rpId = 'localhost', verified = true, counter = 0 }: Circumstances,
  flags = 0,
) {
  const state = Buffer.alloc(5);
  state.writeUInt8(flags | USER_PRESENT | (verified ? USER_VERIFIED : 0));
  state.writeUInt32BE(counter, 1);
  return Buffer.concat([sha256(rpId), state]);
}

/** A software WebAuthn authenticator that holds one ES256 passkey. */
export function createAuthenticator(rawId = randomBytes(16)) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = text(rawId);
  const credential = { id, rawId: id, type: 'public-key', clientExtensionResults: {} };

  return {
    id,

    register(options: Options, circumstances: Circumstances = {}) {
      const point = publicKey.export({ format: 'der', type: 'spki' }).subarray(-64);
      // COSE: key type EC2, algorithm ES256, curve P-256, x, y.
      const coseKey = cborMap([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, point.subarray(0, 32)],
        [-3, point.subarray(32)],
      ]);
      const modelAndIdLength = Buffer.alloc(18);
      modelAndIdLength.writeUInt16BE(rawId.length, 16);
      const authData = Buffer.concat([
        authenticatorData(circumstances, HAS_CREDENTIAL),
        modelAndIdLength,
        rawId,
        coseKey,
      ]);
      const attestation = cborMap(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      const clientDataJSON = text(clientData('webauthn.create', options, circumstances));
      return { ...credential, response: { clientDataJSON, attestationObject: text(attestation) } };
    },

    assert(options: Options, circumstances: Circumstances = {}) {
      const client = clientData('webauthn.get', options, circumstances);
      const data = authenticatorData(circumstances);
      const signature = text(sign('sha256', Buffer.concat([data, sha256(client)]), privateKey));
      return {
        ...credential,
        response: { clientDataJSON: text(client), authenticatorData: text(data), signature },
      };
    },
  };
}

export async function addPasskey(person: Person) {
  const authenticator = createAuthenticator();
  const options = await ok(person.call('POST /auth/passkey/register/options'));
  await ok(person.call('POST /auth/passkey/register/verify', authenticator.register(options)));
  return authenticator;
}
