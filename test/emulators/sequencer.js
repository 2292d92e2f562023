const { default: Sequencer } = require('@jest/test-sequencer');
const sortBy = require('lodash/sortBy');

/** After the sync simulation the Firestore emulator takes several times longer over each write, so it runs last. */
module.exports = class extends Sequencer {
  sort(tests) {
    return sortBy(super.sort(tests), ({ path }) => /emulated.sync.simulation/.test(path));
  }
};
