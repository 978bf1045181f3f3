import { parsePhone } from '@school-family/contract';
import { Contact, ContactField, getPermissionsAsync } from 'expo-contacts';
import type { AddressBook } from './types';

export const hasContacts: boolean = true;

function mobilesOf(phones: { number?: string }[]): string[] {
  const parsed = phones.map(({ number }) => parsePhone(number ?? ''));
  return [...new Set(parsed.flatMap((result) => (result.ok ? result.phone : [])))];
}

/** Needs the permission. Nothing of it leaves the phone but the numbers that the teacher picks. */
export async function readAddressBook(): Promise<AddressBook> {
  const [details, { accessPrivileges }] = await Promise.all([
    Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]),
    getPermissionsAsync(),
  ]);
  const { compare } = new Intl.Collator();
  const contacts = details
    .map(({ id, fullName, phones }) => ({ id, name: fullName ?? '', phones: mobilesOf(phones ?? []) }))
    .sort((a, b) => compare(a.name, b.name));
  return { contacts, limited: accessPrivileges === 'limited' };
}

export async function shareMoreContacts(): Promise<void> {
  await Contact.presentAccessPicker();
}
