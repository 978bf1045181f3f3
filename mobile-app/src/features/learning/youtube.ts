const HOST = /^(?:(?:www|m|music)\.)?(?:youtube(?:-nocookie)?\.com|youtu\.be)$/;
const VIDEO_IN_PATH = /^\/(?:shorts|live|embed|v)\/([^/]+)/;
const VIDEO_ID = /^[\w-]{11}$/;
const LIST_ID = /^[\w-]+$/;

/** "90", "90s" or "1m30s". */
function secondsIn(time: string): number {
  const [, hours = 0, minutes = 0, seconds = 0] = /^(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s?)?$/.exec(time) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** YouTube's own pages refuse to be framed. This gives the player for a link to one, and null for any other link. */
export function youtubePlayerUrl(link: string): string | null {
  const { hostname, pathname, searchParams } = new URL(link);
  if (!HOST.test(hostname)) return null;
  const named = hostname.endsWith('youtu.be') ? pathname.split('/')[1] : VIDEO_IN_PATH.exec(pathname)?.[1];
  const video = VIDEO_ID.exec(named ?? searchParams.get('v') ?? '')?.[0];
  const list = LIST_ID.exec(searchParams.get('list') ?? '')?.[0];
  if (!video && !list) return null;

  const start = secondsIn(searchParams.get('t') ?? searchParams.get('start') ?? '');
  // A link copied while a playlist plays means the one video, not whatever follows it.
  const isList = !video || video === 'videoseries';
  const options = ['playsinline=1', 'rel=0', start > 0 && `start=${start}`, isList && list && `list=${list}`];
  return `https://www.youtube-nocookie.com/embed/${video ?? 'videoseries'}?${options.filter(Boolean).join('&')}`;
}
