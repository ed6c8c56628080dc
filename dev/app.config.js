const { expo } = require('../lipijodi-mobile/app.json');

module.exports = {
  name: 'Lipijodi demo',
  slug: 'lipijodi-demo',
  scheme: 'lipijodi-demo',
  userInterfaceStyle: expo.userInterfaceStyle,
  web: { output: expo.web.output },
  experiments: { reactCompiler: true },
};
