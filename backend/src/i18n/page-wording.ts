export interface Topic {
  heading: string;
  /** A pair is a card with a title. */
  points: (string | [title: string, text: string])[];
}

export interface PageWording {
  title: string;
  lead: string;
  topics: Topic[];
}
