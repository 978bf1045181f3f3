/** What Android and iOS say on the app's behalf. app.config.ts reads it. */
export const system = {
  camera: 'The camera takes photos and videos for a post, and your profile photo.',
  microphone: 'The microphone records learning activities, and the sound of videos.',
  pickPhotos: 'You can pick photos and videos for a post or your profile. Only those that you pick are read.',
  savePhotos: 'Class photos and videos that you save are added to your library.',
  contacts: 'You can pick parents to invite from your contacts. Only those that you pick are sent.',
};
