import { randomUUID } from 'node:crypto';

import { type Environment, runCommand } from './commands';

/** The clock of the browser tests and of the fake API's fixtures: Thursday 15:40 in Europe/Rome. */
export const FIXED_NOW = '2026-11-19T15:40:00+01:00';

/** Returns the server's development settings; the caller's environment overrides the addresses and the key prefix. */
export function getDevelopmentEnvironment() {
  return {
    DATABASE_URL: process.env.DATABASE_URL ?? 'postgresql://postgres@localhost/tillsight_dev',
    REDIS_URL: process.env.REDIS_URL ?? 'redis://localhost:6379/0',
    REDIS_KEY_PREFIX: process.env.REDIS_KEY_PREFIX ?? 'tillsight_dev',
    JWT_SECRET_KEY: 'development-only-secret-development-only-secret',
    MAIL_SERVER: '127.0.0.1',
    MAIL_USE_TLS: 'false',
    MAIL_DEFAULT_SENDER: 'tillsight@example.com',
  };
}

/** Returns settings with the fixed clock and a unique database name and key prefix, on the development servers. */
export function getTemporaryEnvironment(): Environment {
  const environment = getDevelopmentEnvironment();
  const name = `tillsight_temporary_${randomUUID().slice(0, 8)}`;
  const databaseUrl = new URL(environment.DATABASE_URL);
  databaseUrl.pathname = `/${name}`;
  return { ...environment, DATABASE_URL: databaseUrl.href, REDIS_KEY_PREFIX: name, FIXED_NOW };
}

export async function prepareDatabase(environment: Environment): Promise<void> {
  await runCommand('python -m dev.backend.storage create', environment);
  await runCommand('flask db upgrade', environment);
}

export async function dropDatabase(environment: Environment): Promise<void> {
  await runCommand('python -m dev.backend.storage drop', environment);
}

export async function runOnTemporaryDatabase(commands: string[]): Promise<void> {
  const environment = getTemporaryEnvironment();
  try {
    await prepareDatabase(environment);
    for (const command of commands) {
      await runCommand(command, environment);
    }
  } finally {
    await dropDatabase(environment);
  }
}
