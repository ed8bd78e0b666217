// Usage: link_core_server REQUEST_FIFO RESPONSE_FIFO
// Runs one LinkCore call for each request line and answers with one line of JSON. Events go to
// standard output. It exits when the request FIFO is closed.
#include <cstdio>
#include <fstream>
#include <iomanip>
#include <iostream>
#include <string>

#include "LinkCore.h"

namespace {

void printEvent(const char* name, double value) {
  std::printf("%s %.17g\n", name, value);
  std::fflush(stdout);
}

double readNumber(std::istream& stream) {
  double value = 0;
  stream >> value;
  return value;
}

} // namespace

int main(int argumentCount, char** arguments) {
  if (argumentCount != 3) {
    std::cerr << "Usage: link_core_server REQUEST_FIFO RESPONSE_FIFO\n";
    return 2;
  }
  std::ifstream requests(arguments[1]);
  std::ofstream responses(arguments[2]);
  responses << std::setprecision(17);
  drummachine::LinkCore core(
      [](int peerCount) { printEvent("peerCount", peerCount); },
      [](double bpm) { printEvent("tempo", bpm); });

  for (std::string method; requests >> method;) {
    if (method == "captureSnapshot") {
      const auto [peerCount, bpm, beat, time] = core.captureSnapshot(readNumber(requests));
      responses << R"({"peerCount":)" << peerCount << R"(,"bpm":)" << bpm << R"(,"beat":)" << beat
                << R"(,"time":)" << time << "}" << std::endl;
      continue;
    }
    if (method == "setEnabled") {
      core.setEnabled(readNumber(requests) != 0);
    } else if (method == "setTempo") {
      core.setTempo(readNumber(requests));
    } else if (method == "proposeTimeline") {
      const double bpm = readNumber(requests);
      const double barLineTime = readNumber(requests);
      core.proposeTimeline(bpm, barLineTime, readNumber(requests));
    } else {
      std::cerr << "Unknown method: " << method << "\n";
      return 2;
    }
    responses << "null" << std::endl;
  }
}
