module.exports = require('../lipijodi-mobile/metro.shared')(__dirname);
