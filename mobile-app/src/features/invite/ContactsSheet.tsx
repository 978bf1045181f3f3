import { foldName, formatPhone } from '@school-family/contract';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, Checkbox, Empty, Field, Loading, Sheet, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { openSettings } from '@/lib/permissions';
import { space } from '@/theme';
import { shareMoreContacts } from './device/contacts';
import type { PhoneContact } from './device/types';
import { newRow, type DraftRow } from './draft/draft';
import { useAddressBook } from './queries';

/** The chosen numbers of each contact, by the contact's id. */
type Chosen = Record<string, string[]>;

function matches({ name, phones }: PhoneContact, search: string): boolean {
  const digits = /^[\d\s-]+$/.test(search) ? search.replace(/\D/g, '') : '';
  if (digits && phones.some((phone) => phone.replace('+82', '0').includes(digits))) return true;
  return foldName(name).includes(foldName(search));
}

interface ContactItemProps {
  contact: PhoneContact;
  chosen: string[];
  onChange: (phones: string[]) => void;
}

function ContactItem({ contact: { name, phones }, chosen, onChange }: ContactItemProps): ReactElement {
  const tick = (phone: string, label: string, hint?: string): ReactElement => (
    <Checkbox
      key={phone}
      label={label}
      hint={hint}
      checked={chosen.includes(phone)}
      onChange={(on) => onChange(on ? [...chosen, phone] : chosen.filter((other) => other !== phone))}
    />
  );
  const [first, second] = phones;
  if (!first)
    return (
      <Checkbox
        disabled
        label={name}
        hint={t('invite.contacts.noMobile')}
        checked={false}
        onChange={() => null}
      />
    );
  if (!second) return name ? tick(first, name, formatPhone(first)) : tick(first, formatPhone(first));
  return (
    <Stack gap="xxs" role="group" aria-label={name} style={styles.several}>
      <Text variant="label" color="secondary">
        {t('invite.contacts.several', { name })}
      </Text>
      {phones.map((phone) => tick(phone, formatPhone(phone)))}
    </Stack>
  );
}

export function ContactsSheet({
  onPick,
  onClose,
}: {
  onPick: (rows: DraftRow[]) => void;
  onClose: () => void;
}): ReactElement {
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Chosen>({});
  const book = useAddressBook();
  const contacts = book.data?.contacts;
  // A contact with no mobile number shows only to a search, so that it does not seem to be missing.
  const shown = useMemo(
    () =>
      contacts?.filter((contact) => (search.trim() ? matches(contact, search) : contact.phones.length > 0)),
    [contacts, search],
  );
  const picked = (contacts ?? []).filter(({ id }) => chosen[id]?.length);
  const count = picked.flatMap(({ id }) => chosen[id] ?? []).length;
  const add = (): void => onPick(picked.map(({ id, name }) => newRow('', chosen[id] ?? [], { text: name })));
  const shareMore = (): Promise<unknown> => shareMoreContacts().then(() => book.refetch(), openSettings);

  return (
    <Sheet
      visible
      scroll={false}
      title={t('invite.contacts.title')}
      onClose={onClose}
      footer={
        <Button
          accessibilityLabel={t('invite.contacts.add', { count })}
          disabled={count === 0}
          onPress={add}
        />
      }
    >
      <Field
        label={t('invite.contacts.search')}
        icon="search"
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      {book.isPending && <Loading />}
      {book.isError && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={t('invite.contacts.failed')}
          action={{ label: t('common.retry'), onPress: book.refetch }}
        />
      )}
      {shown && (
        <FlashList
          data={shown}
          extraData={chosen}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ContactItem
              contact={item}
              chosen={chosen[item.id] ?? []}
              onChange={(phones) => setChosen((before) => ({ ...before, [item.id]: phones }))}
            />
          )}
          ListHeaderComponent={
            book.data?.limited ? (
              <Banner
                message={t('invite.contacts.limited')}
                action={{ label: t('invite.contacts.shareMore'), onPress: shareMore }}
              />
            ) : null
          }
          ListHeaderComponentStyle={styles.several}
          ListEmptyComponent={
            <Empty icon="users" title={t('invite.contacts.none')} hint={t('invite.contacts.noneHint')} />
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ several: { paddingVertical: space.xs } });
