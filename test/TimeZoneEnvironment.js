const { TestEnvironment } = require('jest-environment-node');

/** Runs a Jest suite with the process time zone set to `testEnvironmentOptions.timeZone`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    // Inside the sandbox `process.env` is a copy, so only the environment can change the zone.
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }
};
