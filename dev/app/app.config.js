const productConfig = require('../../app/app.config');

module.exports = () => ({
  ...productConfig({ assets: '../../app/assets' }),
  platforms: ['ios', 'android', 'web'],
});
