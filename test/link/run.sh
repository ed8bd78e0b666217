#!/usr/bin/env bash
# Builds the Link core and tests it against LinkHut. Link multicasts on every interface, so the
# tests run in a new network namespace that has only loopback. Arguments are passed to Vitest.
set -euo pipefail
cd "$(dirname "$0")/../.."

if [ "${1:-}" != --in-namespace ]; then
  cmake -S test/link/native -B generated/link --log-level=WARNING
  cmake --build generated/link --parallel 2
  # The PID namespace ends JACK and every peer when Vitest exits.
  exec unshare --map-root-user --net --mount --pid --fork --kill-child \
    test/link/run.sh --in-namespace "$@"
fi
shift

PATH="$PATH:/usr/sbin:/sbin"
ip link set lo up
# JACK keeps its sockets in /dev/shm, so a private one hides any other JACK server.
mount -t tmpfs tmpfs /dev/shm

# LinkHut needs an audio server. In synchronous mode, JACK skips no client on a loaded machine.
export JACK_NO_AUDIO_RESERVATION=1 JACK_NO_START_SERVER=1
jackd --no-realtime --sync -d dummy --rate 48000 --period 1024 >generated/link/jackd.log 2>&1 &
jack_wait --wait --timeout 30 2>/dev/null

vitest run --config test/link/vitest.config.mts "$@"
