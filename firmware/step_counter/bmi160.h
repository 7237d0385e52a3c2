// The step counter inside a Bosch BMI160, over I2C.

#pragma once

#include <Arduino.h>
#include <Wire.h>

namespace bmi160 {

// With SA0 tied to ground.
constexpr uint8_t I2C_ADDRESS = 0x68;

constexpr uint8_t STEP_COUNT_REGISTER = 0x78;
constexpr uint8_t STEP_CONFIG_0_REGISTER = 0x7A;
constexpr uint8_t STEP_CONFIG_1_REGISTER = 0x7B;
constexpr uint8_t COMMAND_REGISTER = 0x7E;

constexpr uint8_t SOFT_RESET_COMMAND = 0xB6;
constexpr uint8_t ACCELEROMETER_ON_COMMAND = 0x11;
// Bosch's "normal" setting, between "sensitive" and "robust".
constexpr uint8_t NORMAL_CONFIG_0 = 0x15;
constexpr uint8_t NORMAL_CONFIG_1 = 0x03;
constexpr uint8_t COUNTING_BIT = 0x08;

constexpr uint16_t NEARLY_FULL = 60000;
constexpr uint32_t SETTLE_MS = 20;

inline void writeRegister(uint8_t target, uint8_t value) {
  Wire.beginTransmission(I2C_ADDRESS);
  Wire.write(target);
  Wire.write(value);
  Wire.endTransmission();
  delay(SETTLE_MS);
}

inline void restartCounting() {
  writeRegister(COMMAND_REGISTER, SOFT_RESET_COMMAND);
  writeRegister(COMMAND_REGISTER, ACCELEROMETER_ON_COMMAND);
  writeRegister(STEP_CONFIG_0_REGISTER, NORMAL_CONFIG_0);
  writeRegister(STEP_CONFIG_1_REGISTER, NORMAL_CONFIG_1 | COUNTING_BIT);
}

// False if the sensor does not answer.
inline bool readSteps(uint16_t &count) {
  // The count's two bytes, then both configuration registers.
  uint8_t bytes[4];
  Wire.beginTransmission(I2C_ADDRESS);
  Wire.write(STEP_COUNT_REGISTER);
  if (Wire.endTransmission(false) != 0) return false;
  if (Wire.requestFrom(I2C_ADDRESS, sizeof bytes) != sizeof bytes) return false;
  for (uint8_t &each : bytes) each = Wire.read();

  count = bytes[0] | bytes[1] << 8;
  // A loose wire resets the sensor, which then no longer counts.
  if (!(bytes[3] & COUNTING_BIT) || count >= NEARLY_FULL) restartCounting();
  return true;
}

}  // namespace bmi160
