export interface PhoneContact {
  id: string;
  name: string;
  /** Valid mobile numbers in E.164, each once. */
  phones: string[];
}

export interface AddressBook {
  contacts: PhoneContact[];
  /** iOS lets a person share only some of their contacts. */
  limited: boolean;
}
