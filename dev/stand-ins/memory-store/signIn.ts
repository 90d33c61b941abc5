import { randomUUID } from 'node:crypto';
import { LIMITS, mailboxOf, TIMING } from '@seatfolk/core';
import type {
  CodeQueries,
  CodeWrites,
  PasskeyQueries,
  SessionQueries,
} from '../../../backend/src/store';
import { deleteWhere, rowsOf, type AtCommit, type Tables } from './tables';

export function sessionQueries(tables: Tables): SessionQueries {
  const { sessions } = tables;
  return {
    async create(tokenHash, userId, expiresAt) {
      sessions.set(tokenHash, { userId, expiresAt });
    },
    async byTokenHash(tokenHash) {
      const session = sessions.get(tokenHash);
      const user = session && tables.user(session.userId);
      return user ? { tokenHash, expiresAt: session.expiresAt, ...user } : null;
    },
    async delete(tokenHash) {
      sessions.delete(tokenHash);
    },
    deleteAllOf: async (userId) => deleteWhere(sessions, (session) => session.userId === userId),
  };
}

export function codeWrites({ codes }: Tables, atCommit: AtCommit): CodeWrites {
  return {
    lockMailbox: async (mailbox) =>
      [...codes.values()].filter(({ email }) => mailboxOf(email) === mailbox),
    async reserve(owner, request) {
      const id = randomUUID();
      void atCommit(() =>
        codes.set(id, { ...owner, ...request, codeHash: null, attempts: 0, used: false }),
      );
      return id;
    },
  };
}

export function codeQueries({ codes }: Tables): CodeQueries {
  return {
    async activate(id, codeHash) {
      const code = codes.get(id);
      if (code) code.codeHash = codeHash;
    },
    async discard(id) {
      codes.delete(id);
    },
    async attempt({ email, requester }, codeHash, now) {
      const code = [...codes.values()].findLast(
        (row) => row.email === email && row.requester === requester && row.codeHash !== null,
      );
      if (
        !code ||
        code.used ||
        code.attempts >= LIMITS.codeAttempts ||
        now > code.at + TIMING.codeLifetime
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
      rowsOf(passkeys, userId).map(({ id, createdAt }) => ({ id, createdAt })),
    async saveCounter(passkeyId, counter) {
      const passkey = passkeys.get(passkeyId);
      if (passkey) passkey.counter = Math.max(passkey.counter, counter);
    },
    async remove(passkeyId, userId) {
      deleteWhere(passkeys, (passkey) => passkey.id === passkeyId && passkey.userId === userId);
    },
  };
}
