const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async () => {
  const { child, dataDir } = globalThis.testServer;
  child.kill();
  await once(child, 'exit');
  rmSync(dataDir, { recursive: true });
};
