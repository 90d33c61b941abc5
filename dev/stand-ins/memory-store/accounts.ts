import { randomUUID } from 'node:crypto';
import { HOUR, isoAt, LIMITS, TIMING } from '@seatfolk/core';
import type {
  CodeQueries,
  PasskeyQueries,
  SessionQueries,
  UserQueries,
} from '../../../backend/src/store';
import { deleteWhere, type CodeRow, type Tables } from './tables';

export function userQueries({ users, pushDevices }: Tables): UserQueries {
  return {
    byId: async (userId) => users.get(userId) ?? null,
    async findOrCreate(email, newId, now) {
      const known = [...users.values()].find((user) => user.email === email);
      const user = known ?? { id: newId, email, createdAt: isoAt(now), profile: null };
      users.set(user.id, user);
      return user;
    },
    async savePushDevice(userId, deviceInterest) {
      pushDevices.set(userId + deviceInterest, { userId, deviceInterest });
    },
  };
}

export function sessionQueries({ sessions, users }: Tables): SessionQueries {
  return {
    async create(tokenHash, userId, expiresAt) {
      sessions.set(tokenHash, { userId, expiresAt });
    },
    async byTokenHash(tokenHash) {
      const session = sessions.get(tokenHash);
      const user = session && users.get(session.userId);
      return user ? { tokenHash, expiresAt: session.expiresAt, user } : null;
    },
    async delete(tokenHash) {
      sessions.delete(tokenHash);
    },
  };
}

export function codeQueries({ codes }: Tables): CodeQueries {
  const codesOf = (email: string): CodeRow[] =>
    [...codes.values()].filter((code) => code.email === email);
  return {
    async reserve(email, now) {
      const oldest = codesOf(email)
        .filter((code) => code.createdAt > now - HOUR)
        .at(-LIMITS.codesPerHour);
      if (oldest) return { oldestRequestAt: oldest.createdAt };
      const id = randomUUID();
      codes.set(id, { email, createdAt: now, codeHash: null, attempts: 0, used: false });
      return { id };
    },
    async activate(id, codeHash) {
      const code = codes.get(id);
      if (code) code.codeHash = codeHash;
    },
    async discard(id) {
      codes.delete(id);
    },
    async attempt(email, codeHash, now) {
      const code = codesOf(email).findLast((row) => row.codeHash !== null);
      if (
        !code ||
        code.used ||
        code.attempts >= LIMITS.codeAttempts ||
        now > code.createdAt + TIMING.codeLifetime
      )
        return false;
      code.attempts += 1;
      code.used = code.codeHash === codeHash;
      return code.used;
    },
  };
}

export function passkeyQueries({ passkeys, challenges }: Tables): PasskeyQueries {
  return {
    async saveChallenge(challenge, userId, expiresAt) {
      challenges.set(challenge, { userId, expiresAt });
    },
    async takeChallenge(challenge, userId, now) {
      const saved = challenges.get(challenge);
      return saved?.userId === userId && now <= saved.expiresAt && challenges.delete(challenge);
    },
    async add(passkey) {
      if (passkeys.has(passkey.id)) return false;
      passkeys.set(passkey.id, passkey);
      return true;
    },
    byId: async (passkeyId) => passkeys.get(passkeyId) ?? null,
    ofUser: async (userId) =>
      [...passkeys.values()]
        .filter((passkey) => passkey.userId === userId)
        .map(({ id, createdAt }) => ({ id, createdAt })),
    async saveCounter(passkeyId, counter) {
      const passkey = passkeys.get(passkeyId);
      if (passkey) passkey.counter = Math.max(passkey.counter, counter);
    },
    async remove(passkeyId, userId) {
      deleteWhere(passkeys, (passkey) => passkey.id === passkeyId && passkey.userId === userId);
    },
  };
}
