// What the counter sends. Plain C++, so that a desktop can check it.

#pragma once

#include <stdint.h>

#include <array>

constexpr char STEPS_SERVICE[] = "6a4a0001-df34-4739-b9db-ccfe0884a0ac";
constexpr char STEPS_CHARACTERISTIC[] = "6a4a0002-df34-4739-b9db-ccfe0884a0ac";
constexpr char BATTERY_SERVICE[] = "180f";
constexpr char BATTERY_CHARACTERISTIC[] = "2a19";

constexpr uint8_t PACKET_VERSION = 1;
constexpr uint32_t EMPTY_MILLIVOLTS = 3300;
constexpr uint32_t FULL_MILLIVOLTS = 4200;

using Packet = std::array<uint8_t, 8>;

inline Packet encodePacket(uint16_t run, uint32_t steps) {
  Packet packet = {{PACKET_VERSION}};
  for (int i = 0; i < 2; i++) packet[2 + i] = static_cast<uint8_t>(run >> (8 * i));
  for (int i = 0; i < 4; i++) packet[4 + i] = static_cast<uint8_t>(steps >> (8 * i));
  return packet;
}

// A straight line, which is only a rough guide to a lithium cell's charge.
inline uint8_t batteryPercent(uint32_t millivolts) {
  if (millivolts <= EMPTY_MILLIVOLTS) return 0;
  if (millivolts >= FULL_MILLIVOLTS) return 100;
  return static_cast<uint8_t>(100 * (millivolts - EMPTY_MILLIVOLTS) /
                              (FULL_MILLIVOLTS - EMPTY_MILLIVOLTS));
}

// A total that never falls, from a sensor whose 16-bit count now and then restarts.
class StepTally {
 public:
  uint32_t take(uint16_t sensorCount) {
    total += sensorCount >= last ? sensorCount - last : sensorCount;
    last = sensorCount;
    return total;
  }

 private:
  uint32_t total = 0;
  uint16_t last = 0;
};
