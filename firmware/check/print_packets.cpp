// Runs the sketch's packet code on a desktop. It prints the four UUIDs, then for
// each input line of "run sensorCount millivolts" the packet and the battery byte.

#include <cstdio>

#include "../step_counter/packet.h"

int main() {
  std::printf("%s %s %s %s\n", STEPS_SERVICE, STEPS_CHARACTERISTIC, BATTERY_SERVICE,
              BATTERY_CHARACTERISTIC);

  StepTally tally;
  unsigned short run, sensorCount;
  unsigned millivolts;
  while (std::scanf("%hu %hu %u", &run, &sensorCount, &millivolts) == 3) {
    for (uint8_t each : encodePacket(run, tally.take(sensorCount))) std::printf("%02x", each);
    std::printf(" %02x\n", batteryPercent(millivolts));
  }
}
