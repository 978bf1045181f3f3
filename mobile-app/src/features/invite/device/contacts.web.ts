import type { AddressBook } from './types';

/** A browser has no address book; a vCard file takes its place. */
export const hasContacts: boolean = false;

export function readAddressBook(): Promise<AddressBook> {
  return Promise.resolve({ contacts: [], limited: false });
}

export function shareMoreContacts(): Promise<void> {
  return Promise.resolve();
}
