import type { StreamProvider } from '../../src/providers/StreamProvider.ts';

/** Stands in for MediaMTX: every show plays the sample, whatever its host's camera sees. */
export interface SampleStreamProvider extends StreamProvider {
  /** The shows whose host counts as disconnected. */
  interruptedShowIds: Set<string>;
}

export function createSampleStreamProvider(
  publicUrl: string,
): SampleStreamProvider {
  const interruptedShowIds = new Set<string>();

  return {
    interruptedShowIds,
    // The preview's broadcaster sends nothing to a URL with this scheme.
    getIngestUrl: showId => `sample:${showId}`,
    getPlaybackUrl: showId => `${publicUrl}/dev/streams/${showId}/index.m3u8`,
    filterPublishingShows: async showIds =>
      showIds.filter(showId => !interruptedShowIds.has(showId)),
    async stopStream(showId) {
      interruptedShowIds.add(showId);
    },
    parseAccessRequest: () => undefined,
  };
}
