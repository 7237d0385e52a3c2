// A step counter for Pawchime: an ESP32 sends a BMI160's count over Bluetooth.
// docs/step-counter.md has the wiring and the byte format.

#include <NimBLEDevice.h>
#include <Wire.h>
#include <esp_random.h>

#include "bmi160.h"
#include "packet.h"

constexpr int SENSOR_SDA_PIN = 21;
constexpr int SENSOR_SCL_PIN = 22;
// The middle of two equal resistors across the cell, or -1 for no battery gauge.
constexpr int BATTERY_PIN = -1;

constexpr uint32_t TICK_MS = 1000;
constexpr uint32_t HEARTBEAT_MS = 5000;
constexpr uint32_t BATTERY_EVERY_MS = 60000;
constexpr uint32_t READ_AND_NOTIFY = NIMBLE_PROPERTY::READ | NIMBLE_PROPERTY::NOTIFY;

NimBLECharacteristic *stepsValue = nullptr;
NimBLECharacteristic *batteryValue = nullptr;
StepTally tally;
uint16_t runId = 0;
uint32_t sentSteps = 0;
uint32_t stepsSentAt = 0;
uint32_t batterySentAt = 0;

void sendSteps(uint32_t steps) {
  const Packet packet = encodePacket(runId, steps);
  stepsValue->setValue(packet.data(), packet.size());
  stepsValue->notify();
  sentSteps = steps;
  stepsSentAt = millis();
}

void sendBattery() {
  const uint8_t percent = batteryPercent(2 * analogReadMilliVolts(BATTERY_PIN));
  batteryValue->setValue(&percent, sizeof percent);
  batteryValue->notify();
  batterySentAt = millis();
}

void advertise(const char *name) {
  NimBLEAdvertising *advertising = NimBLEDevice::getAdvertising();
  advertising->addServiceUUID(STEPS_SERVICE);
  // The service fills the first packet, so the name goes in the second.
  advertising->enableScanResponse(true);
  advertising->setName(name);
  advertising->start();
}

void setup() {
  // The slowest clock on which the radio works.
  setCpuFrequencyMhz(80);
  Serial.begin(115200);
  Wire.begin(SENSOR_SDA_PIN, SENSOR_SCL_PIN);
  bmi160::restartCounting();

  // The end of the chip's address tells two counters apart.
  char name[16];
  snprintf(name, sizeof name, "Pawchime %04X", static_cast<uint16_t>(ESP.getEfuseMac() >> 32));
  // An iPhone that has connected once remembers this name, not the advertised one.
  NimBLEDevice::init(name);
  // Truly random only once the radio is on.
  runId = static_cast<uint16_t>(esp_random());
  NimBLEServer *server = NimBLEDevice::createServer();
  server->advertiseOnDisconnect(true);

  NimBLEService *steps = server->createService(STEPS_SERVICE);
  stepsValue = steps->createCharacteristic(STEPS_CHARACTERISTIC, READ_AND_NOTIFY);
  steps->start();
  if (BATTERY_PIN >= 0) {
    NimBLEService *battery = server->createService(BATTERY_SERVICE);
    batteryValue = battery->createCharacteristic(BATTERY_CHARACTERISTIC, READ_AND_NOTIFY);
    battery->start();
  }
  server->start();

  sendSteps(0);
  if (batteryValue) sendBattery();
  advertise(name);
}

void loop() {
  uint32_t steps = sentSteps;
  uint16_t sensorCount = 0;
  if (bmi160::readSteps(sensorCount)) {
    steps = tally.take(sensorCount);
  } else {
    Serial.println("The BMI160 does not answer. Check its wiring.");
  }

  if (steps != sentSteps || millis() - stepsSentAt >= HEARTBEAT_MS) sendSteps(steps);
  if (batteryValue && millis() - batterySentAt >= BATTERY_EVERY_MS) sendBattery();
  delay(TICK_MS);
}
