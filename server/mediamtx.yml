# MediaMTX 1.17 for Rehang's live shows: WHIP -> ingest/<id> -> ffmpeg -> live/<id> -> HLS.
# An MTX_<SETTING> environment variable overrides any setting. See docs/live-video.md.

logLevel: warn

# The Rehang server checks stream keys. Playback is public, like the share page.
authMethod: http
authHTTPAddress: http://127.0.0.1:4000/webhooks/streams
authHTTPExclude:
  - action: api
  - action: read
    path: ~^live/

# The API has no authentication: never bind it to a public address.
api: true
apiAddress: 127.0.0.1:9997
apiAllowOrigins: []

# Only the ffmpeg relay uses RTSP.
rtspAddress: 127.0.0.1:8554
rtspTransports: [tcp]
rtmp: false
srt: false

webrtcAddress: :8889
webrtcLocalUDPAddress: :8189
# For hosts on networks that block UDP.
webrtcLocalTCPAddress: :8189
webrtcICEServers2: []
webrtcTrackGatherTimeout: 5s

# The lowLatency variant changes its part duration mid-stream, which iOS players reject.
hlsAddress: :8888
hlsVariant: fmp4
hlsSegmentDuration: 1s
hlsSegmentCount: 7
# Otherwise the first viewer waits for the first segments to be cut.
hlsAlwaysRemux: true

paths:
  # The relay converts WebRTC's codecs to H.264 and AAC with a keyframe every second.
  # Without -analyzeduration and -map, ffmpeg silently drops VP8 video.
  ~^ingest/([0-9]+)$:
    runOnReady: >-
      ffmpeg -nostdin -loglevel error
      -rtsp_transport tcp -timeout 10000000 -analyzeduration 3000000
      -i rtsp://127.0.0.1:$RTSP_PORT/$MTX_PATH
      -map 0:v:0 -map 0:a:0
      -vf fps=30,scale=720:1280:force_original_aspect_ratio=increase,crop=720:1280,setsar=1
      -c:v libx264 -preset veryfast -tune zerolatency -pix_fmt yuv420p
      -g 30 -sc_threshold 0 -b:v 2000k -maxrate 2500k -bufsize 2500k
      -af aresample=async=1 -c:a aac -b:a 96k
      -f rtsp -rtsp_transport tcp rtsp://127.0.0.1:$RTSP_PORT/live/$G1
    runOnReadyRestart: true

  ~^live/[0-9]+$:
