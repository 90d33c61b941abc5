module.exports = require('./config/metro')(module.path);
