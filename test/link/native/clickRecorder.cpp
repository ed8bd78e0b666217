// Usage: click_recorder JACK_OUTPUT_PORT
// Prints "TIME FREQUENCY" for each click on the port: when it is heard, in CLOCK_MONOTONIC seconds,
// and its pitch in hertz. It exits when standard input is closed.
#include <jack/jack.h>

#include <chrono>
#include <cmath>
#include <cstdio>

namespace {

constexpr float kOnsetLevel = 0.1f;
constexpr double kPitchWindowSeconds = 0.01;
/** Longer than a click, and shorter than the interval between two. */
constexpr double kHoldSeconds = 0.15;

struct Recorder {
  jack_client_t* client = nullptr;
  jack_port_t* port = nullptr;
  /** Negative between clicks. */
  long framesSinceOnset = -1;
  double onsetTime = 0;
  int zeroCrossingCount = 0;
  float previousSample = 0;
};

double getHeardTime(const Recorder& recorder, jack_nframes_t frameIndex) {
  jack_latency_range_t latency;
  jack_port_get_latency_range(
      jack_port_by_name(recorder.client, "system:playback_1"), JackPlaybackLatency, &latency);
  const auto frame = jack_last_frame_time(recorder.client) + frameIndex + latency.max;
  const std::chrono::duration<double> now = std::chrono::steady_clock::now().time_since_epoch();
  const auto jackNow = static_cast<double>(jack_get_time());
  return now.count() + (jack_frames_to_time(recorder.client, frame) - jackNow) / 1e6;
}

int processBuffer(jack_nframes_t frameCount, void* context) {
  auto& recorder = *static_cast<Recorder*>(context);
  const auto* samples = static_cast<float*>(jack_port_get_buffer(recorder.port, frameCount));
  const double sampleRate = jack_get_sample_rate(recorder.client);

  for (jack_nframes_t index = 0; index < frameCount; index++) {
    if (recorder.framesSinceOnset >= 0) {
      recorder.framesSinceOnset++;
      recorder.zeroCrossingCount += (samples[index] < 0) != (recorder.previousSample < 0);
    } else if (std::abs(samples[index]) > kOnsetLevel) {
      recorder.framesSinceOnset = 0;
      recorder.zeroCrossingCount = 0;
      recorder.onsetTime = getHeardTime(recorder, index);
    }
    recorder.previousSample = samples[index];

    if (recorder.framesSinceOnset == std::lround(kPitchWindowSeconds * sampleRate)) {
      const double frequency = recorder.zeroCrossingCount / (2 * kPitchWindowSeconds);
      std::printf("%.6f %.0f\n", recorder.onsetTime, frequency);
      std::fflush(stdout);
    }
    if (recorder.framesSinceOnset > kHoldSeconds * sampleRate) {
      recorder.framesSinceOnset = -1;
    }
  }
  return 0;
}

} // namespace

int main(int argumentCount, char** arguments) {
  Recorder recorder;
  recorder.client = jack_client_open("ClickRecorder", JackNoStartServer, nullptr);
  if (argumentCount != 2 || recorder.client == nullptr) {
    std::fputs("Usage: click_recorder JACK_OUTPUT_PORT, with a JACK server running\n", stderr);
    return 2;
  }
  recorder.port =
      jack_port_register(recorder.client, "input", JACK_DEFAULT_AUDIO_TYPE, JackPortIsInput, 0);
  jack_set_process_callback(recorder.client, processBuffer, &recorder);
  jack_activate(recorder.client);
  if (jack_connect(recorder.client, arguments[1], jack_port_name(recorder.port)) != 0) {
    std::fprintf(stderr, "Cannot connect to JACK port %s\n", arguments[1]);
    return 1;
  }
  while (std::getchar() != EOF) {
  }
  jack_client_close(recorder.client);
}
