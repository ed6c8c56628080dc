module.exports = require('../lipijodi-mobile/babel.config');
