import { storage } from './storage';

// A browser has no secure store; the origin and its content security policy guard these.
export const readSecret = async (name: string): Promise<string | null> =>
  (await storage.getMany([`secret:${name}`]))[0] ?? null;

export const writeSecret = (name: string, value: string | null): Promise<void> =>
  value === null ? storage.removeMany([`secret:${name}`]) : storage.setMany([[`secret:${name}`, value]]);
