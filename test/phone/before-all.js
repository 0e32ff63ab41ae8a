const { execFileSync } = require('node:child_process');
const path = require('node:path');

/** Making the world moves the server's clock, so both platforms share one. */
module.exports = () => {
  const args = ['--import', 'tsx', path.join(__dirname, 'world.ts')];
  process.env.BANQUETTE_WORLD = execFileSync(process.execPath, args, { encoding: 'utf8' });
};
