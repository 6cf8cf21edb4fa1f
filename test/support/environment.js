const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Applies the project's time zone. Test code cannot: its `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    const { timeZone } = config.projectConfig.testEnvironmentOptions;
    this.global.setProcessTimeZone = (nextTimeZone = timeZone) => {
      process.env.TZ = nextTimeZone;
    };
    this.global.setProcessTimeZone();
  }
};
