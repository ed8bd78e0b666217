#!/usr/bin/env bash
# Builds the Link core and tests it against LinkHut. Link multicasts on every interface, so the
# tests run in a new network namespace that has only loopback. Arguments are passed to Vitest.
set -euo pipefail
cd "$(dirname "$0")/../.."

cmake -S test/link/native -B generated/link --log-level=WARNING
cmake --build generated/link --parallel 2

export PATH="$PATH:/usr/sbin:/sbin" JACK_NO_AUDIO_RESERVATION=1 JACK_NO_START_SERVER=1

# LinkHut's click is early by as much as its audio thread wakes late, hence the priority. Without
# root, nice only warns. A private /dev/shm hides the sockets of any other JACK server, and the PID
# namespace ends JACK and every peer when Vitest exits.
exec nice -n -15 unshare --map-root-user --net --mount --pid --fork --kill-child bash -ec '
  ip link set lo up
  mount -t tmpfs tmpfs /dev/shm
  vitest run --config test/link/vitest.config.mts "$@"
' bash "$@"
