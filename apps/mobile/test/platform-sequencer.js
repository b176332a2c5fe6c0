const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * Starts the two workers on different platforms. With an empty cache, two workers on one platform would both transform
 * the whole app, which is the slowest part of a run.
 */
module.exports = class PlatformSequencer extends Sequencer {
  async sort(tests) {
    const sortedTests = await super.sort(tests);
    const testsByProject = Map.groupBy(sortedTests, (test) => test.context.config.id);
    const firstTests = [...testsByProject.values()].map(([firstTest]) => firstTest);
    return [...firstTests, ...sortedTests.filter((test) => !firstTests.includes(test))];
  }
};
