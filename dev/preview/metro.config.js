module.exports = require('@seatfolk/mobile-app/config/metro')(module.path);
