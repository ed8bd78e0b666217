#!/usr/bin/env bash
# Builds the Link core and tests it against LinkHut. Link multicasts on every interface, so the
# tests run in a new network namespace that has only loopback. Arguments are passed to Vitest.
set -euo pipefail
cd "$(dirname "$0")/../.."

if [ "${1:-}" != --in-namespace ]; then
  cmake -S test/link/native -B generated/link --log-level=WARNING
  cmake --build generated/link --parallel 2
  # The PID namespace ends JACK and every peer when Vitest exits. LinkHut's click is early by as
  # much as its audio thread wakes late, hence the priority. Without root, nice only warns.
  exec nice -n -15 unshare --map-root-user --net --mount --pid --fork --kill-child \
    test/link/run.sh --in-namespace "$@"
fi
shift

PATH="$PATH:/usr/sbin:/sbin"
ip link set lo up
# JACK keeps its sockets in /dev/shm, so a private one hides any other JACK server.
mount -t tmpfs tmpfs /dev/shm
export JACK_NO_AUDIO_RESERVATION=1 JACK_NO_START_SERVER=1

vitest run --config test/link/vitest.config.mts "$@"
