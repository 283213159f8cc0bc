import { Type } from 'typebox';
import { Value } from 'typebox/value';
import type { Config } from '../config.ts';
import type { StreamAccessRequest, StreamProvider } from './StreamProvider.ts';

const API_TIMEOUT_MS = 5000;
const MAX_PATH_COUNT = 100_000;
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1'];

/** The paths that mediamtx.yml declares. */
const PATH_PATTERN = /^(ingest|live)\/([1-9][0-9]{0,17})$/;

const AuthRequestSchema = Type.Object({
  action: Type.String(),
  path: Type.String(),
  protocol: Type.String(),
  ip: Type.String(),
  token: Type.Optional(Type.String()),
});

interface MediaMtxPath {
  name: string;
  ready: boolean;
  source: { id: string } | null;
}

function parseAccessRequest(body: unknown): StreamAccessRequest | undefined {
  if (!Value.Check(AuthRequestSchema, body)) {
    return undefined;
  }

  const { action, path, protocol, ip, token = '' } = body;
  const [, stage, showId] = PATH_PATTERN.exec(path) ?? [];

  if (!showId) {
    return undefined;
  }

  // ffmpeg logs the credentials in its URLs, so the relay has none.
  if (protocol === 'rtsp' && LOOPBACK_ADDRESSES.includes(ip)) {
    const expectedAction = stage === 'ingest' ? 'read' : 'publish';
    return action === expectedAction ? { role: 'relay', showId } : undefined;
  }

  return protocol === 'webrtc' && action === 'publish' && stage === 'ingest'
    ? { role: 'publisher', showId, streamKey: token }
    : undefined;
}

/** Returns undefined when `config` has no MediaMTX URLs. */
export function createMediaMtxProvider(
  config: Config,
): StreamProvider | undefined {
  const {
    MEDIAMTX_API_URL: apiUrl,
    MEDIAMTX_WHIP_URL: whipUrl,
    MEDIAMTX_HLS_URL: hlsUrl,
  } = config;

  if (!apiUrl && !whipUrl && !hlsUrl) {
    return undefined;
  }

  if (!apiUrl || !whipUrl || !hlsUrl) {
    throw new Error(
      'MEDIAMTX_API_URL, MEDIAMTX_WHIP_URL and MEDIAMTX_HLS_URL must be set together',
    );
  }

  /** Returns undefined when the resource does not exist. */
  async function requestApi<Body>(
    method: 'GET' | 'POST',
    path: string,
  ): Promise<Body | undefined> {
    const response = await fetch(`${apiUrl}/v3/${path}`, {
      method,
      signal: AbortSignal.timeout(API_TIMEOUT_MS),
    });

    if (!response.ok && response.status !== 404) {
      throw new Error(`MediaMTX ${method} ${path}: status ${response.status}`);
    }

    return response.ok ? ((await response.json()) as Body) : undefined;
  }

  return {
    parseAccessRequest,

    getIngestUrl: showId => `${whipUrl}/ingest/${showId}/whip`,

    getPlaybackUrl: showId => `${hlsUrl}/live/${showId}/index.m3u8`,

    async filterPublishingShows(showIds) {
      const page = await requestApi<{ items: MediaMtxPath[] }>(
        'GET',
        `paths/list?itemsPerPage=${MAX_PATH_COUNT}`,
      );
      const readyPathNames = new Set(
        page?.items.filter(path => path.ready).map(path => path.name),
      );

      return showIds.filter(showId => readyPathNames.has(`ingest/${showId}`));
    },

    async stopStream(showId) {
      const path = await requestApi<MediaMtxPath>(
        'GET',
        `paths/get/ingest/${showId}`,
      );

      if (path?.source) {
        await requestApi('POST', `webrtcsessions/kick/${path.source.id}`);
      }
    },
  };
}
