#!/usr/bin/env bash
# Runs a Playwright project of this directory against real MediaMTX and ffmpeg. Linux only.
# Usage: e2e/live/run.sh [tests|benchmark] [Playwright options]
set -euo pipefail
cd "$(dirname "$0")/../.."

for command in mediamtx ffmpeg ip unshare; do
  command -v "$command" >/dev/null || { echo "$command is not on PATH" >&2; exit 1; }
done

# TCP does not reach PostgreSQL from the namespace, but its Unix socket does.
export DATABASE_URL="${LIVE_DATABASE_URL:-postgresql:///postgres?host=/var/run/postgresql}"
export MEDIAMTX_API_URL=http://127.0.0.1:9997
export MEDIAMTX_WHIP_URL=http://127.0.0.1:8889
export MEDIAMTX_HLS_URL=http://127.0.0.1:8888

unshare_options=(--net)
if ((EUID != 0)); then
  unshare_options+=(--map-current-user --keep-caps)
fi

# MediaMTX opens mDNS sockets on every interface, so it gets a namespace with loopback alone.
exec unshare "${unshare_options[@]}" bash -c 'ip link set lo up && exec "$@"' bash \
  npx playwright test --config e2e/live/playwright.config.ts --project="${1:-tests}" "${@:2}"
