export const linkSharer = {
  async shareLink({ title, url }) {
    window.prompt(`On a phone this opens the share sheet for ${title}.`, url);
  },
};
