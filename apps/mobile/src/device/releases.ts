/** A phone gets new releases from its app store. */
export const followReleases = (_isSending: () => boolean) => {};
