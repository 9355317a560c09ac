const { TestEnvironment } = require('jest-environment-node');

const originalTimeZone = process.env.TZ;

function setProcessTimeZone(timeZone = originalTimeZone) {
  if (timeZone === undefined) delete process.env.TZ;
  else process.env.TZ = timeZone;
}

/** A test's `process.env` is a copy, so only its environment can change the time zone. */
module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }
};
