import { commitmentsIn, isoAt, mailboxOf, roleOn, type User } from '@seatfolk/core';
import type {
  BanQueries,
  BlockQueries,
  BlockWrites,
  ReportWrites,
  UserQueries,
  UserWrites,
} from '../../../backend/src/store';
import { deleteWhere, rowsOf, type AtCommit, type Tables } from './tables';

export function userQueries(tables: Tables): UserQueries {
  const { users, pushDevices } = tables;
  return {
    byId: async (userId) => tables.user(userId),
    idsOfMailbox: async (mailbox) =>
      [...users.values()].filter(({ email }) => mailboxOf(email) === mailbox).map(({ id }) => id),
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

function deleteUser(tables: Tables, { id, email }: User): void {
  const { sessions, challenges, passkeys, pushDevices, reveals, reports, blocks, alerts, notices } =
    tables;
  for (const table of [
    sessions,
    challenges,
    passkeys,
    pushDevices,
    reveals,
    reports,
    blocks,
    alerts,
    notices,
  ])
    deleteWhere<{ userId: string | null }>(table, (row) => row.userId === id);
  deleteWhere(blocks, (block) => block.blockedId === id);
  deleteWhere(tables.codes, (code) => code.email === email);
  tables.users.delete(id);
}

export function userWrites(tables: Tables, atCommit: AtCommit): UserWrites {
  const { users, rides } = tables;
  return {
    lock: async (userId) => users.get(userId) ?? null,
    commitmentsOf: async (userId) =>
      commitmentsIn([...rides.values()].map((ride) => ({ ...ride, viewer: roleOn(ride, userId) }))),
    saveProfile(userId, profile) {
      const user = users.get(userId);
      if (user) void atCommit(() => users.set(userId, { ...user, profile }));
    },
    delete: (user) => void atCommit(() => deleteUser(tables, user)),
  };
}

export function blockQueries(tables: Tables): BlockQueries {
  return {
    madeBy: async (userId) =>
      rowsOf(tables.blocks, userId)
        .map(({ blockedId }) => ({ userId: blockedId, name: tables.actor(blockedId).profile.name }))
        .sort((a, b) => a.name.localeCompare(b.name)),
  };
}

export function blockWrites(tables: Tables, atCommit: AtCommit): BlockWrites {
  return {
    ...blockQueries(tables),
    add: (userId, blockedId) =>
      void atCommit(() => tables.blocks.set(userId + blockedId, { userId, blockedId })),
    remove: (userId, blockedId) => void atCommit(() => tables.blocks.delete(userId + blockedId)),
  };
}

export function reportWrites({ reports }: Tables, atCommit: AtCommit): ReportWrites {
  return {
    timesSince: async (userId, since) =>
      rowsOf(reports, userId)
        .map(({ at }) => at)
        .filter((at) => at > since),
    add: (userId, id, at) => void atCommit(() => reports.set(id, { userId, at })),
    remove: (_userId, id) => void atCommit(() => reports.delete(id)),
  };
}

export function banQueries({ bans }: Tables): BanQueries {
  return {
    has: async (mailboxHash) => bans.has(mailboxHash),
    add: async (mailboxHash) => void bans.add(mailboxHash),
    remove: async (mailboxHash) => void bans.delete(mailboxHash),
  };
}
