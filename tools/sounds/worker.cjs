// Worker threads do not inherit the TypeScript loader on Node 20.
require('tsx/cjs');

module.exports = require('./writeSound.ts').writeSound;
