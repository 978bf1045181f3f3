const MB = 1024 * 1024;

/** Text limits count code points. */
export const limits = {
  displayName: 30,
  className: 40,
  institutionName: 60,
  childName: 30,
  postTitle: 100,
  postBody: 5000,
  contentUrl: 2000,
  comment: 1000,
  slip: { questions: 10, prompt: 200, options: 30, option: 100, text: 1000 },
  audience: 1000,
  classesPerPost: 60,
  pinnedNotices: 5,
  scheduleDays: 365,
  searchText: 100,
  attachments: 20,
  mediaBytes: { photo: 20 * MB, video: 300 * MB, audio: 50 * MB, document: 50 * MB },
  videoSeconds: 300,
  audioSeconds: 7200,
  documentPages: 100,
  documentName: 255,
  rosterNumbers: 500,
  rosterBytes: 2 * MB,
  pageSize: 20,
  maxPageSize: 100,
  /** Unread counts stop here; the app shows "99+". */
  unreadCount: 100,
  /** Unread notices for one child on the first screen. */
  todayNotices: 4,
  codeDigits: 6,
} as const;
